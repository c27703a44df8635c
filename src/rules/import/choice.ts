import type { QueueKind } from "@/types/model";
import { headedNameColumns, likelyNameColumns } from "./nameColumns";
import { likelyPhoneColumns } from "./phoneColumns";
import type { Column, Sheet } from "./sheet";

/** Column indexes: phones in the order in which they are tried, names as they are joined. */
export interface ColumnChoice {
  phones: number[];
  names: number[];
}

function indexesOf(columns: Column[]): number[] {
  return columns.map(({ index }) => index);
}

function choiceOf(phones: Column[], names: Column[]): ColumnChoice | null {
  return phones.length > 0 ? { phones: indexesOf(phones), names: indexesOf(names) } : null;
}

/** What is used without asking. Null when no column is headed "phone". */
export function headedChoice({ columns }: Sheet): ColumnChoice | null {
  return choiceOf(
    columns.filter(({ key }) => key === "phone"),
    headedNameColumns(columns)
  );
}

/** What the app offers. Null when no column looks like the contacts' numbers. */
export function suggestedChoice(sheet: Sheet, kind: QueueKind): ColumnChoice | null {
  return choiceOf(likelyPhoneColumns(sheet, kind), likelyNameColumns(sheet.columns));
}

/** Where the chooser starts when there is nothing to offer. */
export function namesOnlyChoice({ columns }: Sheet): ColumnChoice {
  return { phones: [], names: indexesOf(likelyNameColumns(columns)) };
}

export function describeChoice(
  { columns }: Sheet,
  choice: ColumnChoice
): Record<keyof ColumnChoice, string> {
  const titles = (indexes: number[]): string[] =>
    indexes.map((index) => columns[index]?.title ?? "");
  return {
    phones: titles(choice.phones).join(", then "),
    names: titles(choice.names).join(" + ") || "No name column"
  };
}

/** Adds a column to the end of one list, taking it from the other, or removes it. */
export function toggleColumn(
  choice: ColumnChoice,
  use: keyof ColumnChoice,
  column: number
): ColumnChoice {
  const without = (indexes: number[]): number[] => indexes.filter((index) => index !== column);
  const rest = { phones: without(choice.phones), names: without(choice.names) };
  return choice[use].includes(column) ? rest : { ...rest, [use]: [...rest[use], column] };
}
