import type { QueueKind } from "@/types/model";
import { holdsNumber, isSpelledAsPhone, isSurelyNumber, mostly } from "./cellKinds";
import { isPhoneRole } from "./headings";
import type { Column, Sheet } from "./sheet";

const ORDER: Record<QueueKind, string[]> = {
  call: ["exact", "mobile", "other", "switchboard"],
  text: ["mobile", "exact", "other", "switchboard"]
};

function rankOf({ key, role }: Column, kind: QueueKind): number {
  const group = role === "mobile" || role === "switchboard" ? role : "other";
  return ORDER[kind].indexOf(key === "phone" ? "exact" : group);
}

/** The columns that hold the contacts' own numbers, best first. */
export function likelyPhoneColumns({ columns, region }: Sheet, kind: QueueKind): Column[] {
  // A column that a spreadsheet has turned into 4.16E+09 is offered too, so that the rep learns why.
  const hasNumbers = ({ samples }: Column): boolean =>
    samples.some((cell) => holdsNumber(cell, region) || /\dE\+\d/.test(cell));
  const byContent = ({ samples }: Column): boolean =>
    mostly(samples, (cell) => isSurelyNumber(cell, region));

  const headed = columns.filter((column) =>
    isPhoneRole(column.role)
      ? column.key === "phone" || hasNumbers(column)
      : (column.role === "perhapsPhone" || column.role === "person") && byContent(column)
  );
  const unheaded = headed.some(hasNumbers)
    ? []
    : columns.filter((column) => column.role === "unknown" && byContent(column));
  // Without a heading, bare digits may be an ID, so they give way to anything spelled as a phone.
  const spelled = unheaded.filter(({ samples }) => mostly(samples, isSpelledAsPhone));
  return [...headed, ...(spelled.length > 0 ? spelled : unheaded)].sort(
    (a, b) => rankOf(a, kind) - rankOf(b, kind) || a.index - b.index
  );
}
