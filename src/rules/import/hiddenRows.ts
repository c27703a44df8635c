import type { Region } from "../phone/regions";
import { holdsNumber } from "./cellKinds";
import { isPhoneRole } from "./headings";
import type { Layout } from "./layout";
import { cellAt, type SheetRow } from "./rows";

/**
 * Whether a cell that spans lines has swallowed other contacts, as two stray quotes make it do.
 * The sign is a number that would fall in a phone column if the quotes were not there.
 */
export function hidesRows(row: SheetRow, { delimiter, headings }: Layout, region: Region): boolean {
  if (row.lastLine === row.line) return false;

  const fallsInPhoneColumn = (piece: string, column: number): boolean => {
    const own = cellAt(row, column);
    // In a note, people put a space after a comma.
    if (piece[0] === " " && own[0] !== " ") return false;
    const role = headings[column]?.role ?? "unknown";
    const inDoubt = role === "unknown" || role === "perhapsPhone";
    return (
      (isPhoneRole(role) || inDoubt) &&
      holdsNumber(piece, region) &&
      (!inDoubt || holdsNumber(own, region))
    );
  };

  return row.cells.some((cell, column) => {
    if (!cell.includes("\n")) return false;
    return cell.split("\n").some((line, index) => {
      if (row.cells.length > 1 && !line.includes(delimiter)) return false;
      const first = index === 0 ? column : 0;
      const pieces = line.split(delimiter, Math.max(headings.length, row.cells.length));
      return pieces.some((piece, offset) => fallsInPhoneColumn(piece, first + offset));
    });
  });
}
