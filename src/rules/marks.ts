import type { ContactState } from "@/types/model";

/** A list's progress is a string with one of these characters for each row. */
export const MARK = {
  pending: "p",
  done: "d",
  skippedManual: "s",
  skippedEmpty: "e",
  skippedDuplicate: "x"
} as const satisfies Record<ContactState, string>;

export type Tally = Record<ContactState, number>;

const STATES = Object.keys(MARK) as ContactState[];
const STATE_OF = new Map<string, ContactState>(STATES.map((state) => [MARK[state], state]));

export function stateAt(marks: string, index: number): ContactState {
  return STATE_OF.get(marks.charAt(index)) ?? "skippedEmpty";
}

export function isHandled(state: ContactState): boolean {
  return state === "done" || state === "skippedManual";
}

export function tallyOf(marks: string): Tally {
  const count = (state: ContactState): number =>
    marks.length - marks.replaceAll(MARK[state], "").length;
  return Object.fromEntries(STATES.map((state) => [state, count(state)])) as Tally;
}

/** The first pending row at or after `from`, going round to the top. marks.length if none. */
export function nextPending(marks: string, from: number): number {
  const ahead = marks.indexOf(MARK.pending, from);
  const index = ahead === -1 ? marks.indexOf(MARK.pending) : ahead;
  return index === -1 ? marks.length : index;
}
