import type { QueueKind } from "@/types/model";
import type { Region } from "../phone/regions";
import { type ColumnChoice, headedChoice } from "./choice";
import { buildList, type ImportedList } from "./contacts";
import { type Offer, offerFor } from "./offer";
import { Refusal, TOO_LARGE } from "./refusal";
import { readSheet, type Sheet } from "./sheet";

export interface Refused {
  stage: "refused";
  message: string;
}

/** No column is headed "phone", so the rep must agree to the columns first. */
export interface NeedsColumns {
  stage: "needsColumns";
  sheet: Sheet;
  offer: Offer | null;
}

export interface Listed {
  stage: "listed";
  sheet: Sheet;
  offer: Offer | null;
  choice: ColumnChoice;
  list: ImportedList;
}

export type Preview = Refused | NeedsColumns | Listed;

function orRefused<Result>(work: () => Result): Result | Refused {
  try {
    return work();
  } catch (error) {
    if (error instanceof Refusal) return { stage: "refused", message: error.message };
    throw error;
  }
}

/** The whole import, from a file's bytes. Null bytes are a file that was too large to read. */
export function previewFile(bytes: Uint8Array | null, kind: QueueKind, region: Region): Preview {
  return orRefused((): Preview => {
    if (!bytes) throw new Refusal(TOO_LARGE);
    const sheet = readSheet(bytes, region);
    const choice = headedChoice(sheet);
    const offer = offerFor(sheet, choice, kind);
    if (!choice) return { stage: "needsColumns", sheet, offer };
    return { stage: "listed", sheet, offer, choice, list: buildList(sheet, choice, kind) };
  });
}

/** The same file with columns that the rep has agreed to. */
export function previewWith(sheet: Sheet, choice: ColumnChoice, kind: QueueKind): Listed | Refused {
  return orRefused((): Listed => ({
    stage: "listed",
    sheet,
    offer: null,
    choice,
    list: buildList(sheet, choice, kind)
  }));
}
