import type { Storage } from "@/types/device";
import { takingTurns } from "./inTurn";
import { encodeState, type SavedState, STATE_KEY } from "./stateFormat";

/**
 * Stands between redux-persist and the storage. redux-persist neither keeps its writes in order nor
 * says when one fails, and Dialstep must know that an attempt is on disk before it dials.
 */
export interface StateWriter {
  write: (saved: SavedState) => Promise<boolean>;
  /** Whether the latest state reached the disk. */
  settled: () => Promise<boolean>;
  retry: () => Promise<boolean>;
  /** Notes what was just read, so that the same is not written back. */
  foundOnDisk: (text: string | null) => void;
}

export function createStateWriter(storage: Storage, report: (saved: boolean) => void): StateWriter {
  const inTurn = takingTurns();
  let wanted: string | null = null;
  let onDisk: string | null = null;
  let latest = Promise.resolve(true);

  const catchUp = async (): Promise<boolean> => {
    const text = wanted;
    if (text !== null && text !== onDisk) {
      // After a failure the disk may hold either value.
      onDisk = await storage.write(STATE_KEY, text).then(
        () => text,
        () => null
      );
    }
    const saved = text === null || text === onDisk;
    report(saved);
    return saved;
  };
  const retry = (): Promise<boolean> => (latest = inTurn(catchUp));

  return {
    retry,
    settled: () => latest,
    write(saved): Promise<boolean> {
      wanted = encodeState(saved);
      return retry();
    },
    foundOnDisk(text): void {
      onDisk = text;
    }
  };
}
