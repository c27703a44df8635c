import type { ListRow } from "@/types/model";
import { isHandled, MARK, stateAt } from "./marks";
import { identifierFor } from "./phone/identify";
import type { Region } from "./phone/regions";

export interface MarkedRows {
  rows: readonly ListRow[];
  marks: string;
}

export interface CarryOver {
  /** How many of the new list's contacts were done or skipped in the old one. */
  count: number;
  /** The new list's marks with those states carried over. */
  marks: string;
}

export function carryOver(old: MarkedRows, fresh: MarkedRows, region: Region): CarryOver {
  const handled = old.rows
    .map((row, index) => ({ row, state: stateAt(old.marks, index) }))
    .filter(({ state }) => isHandled(state));
  if (handled.length === 0) return { count: 0, marks: fresh.marks };

  const identify = identifierFor([...handled.map(({ row }) => row), ...fresh.rows], region);
  const states = new Map(handled.map(({ row, state }) => [identify(row), state]));
  let count = 0;
  const marks = fresh.rows.map((row, index) => {
    const state = fresh.marks[index] === MARK.pending && states.get(identify(row));
    if (!state) return fresh.marks[index];
    count += 1;
    return MARK[state];
  });
  return { count, marks: marks.join("") };
}
