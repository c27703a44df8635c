import { MAX_FIRST_NAME_LENGTH, MAX_NAME_LENGTH } from "@/constants/limits";
import type { QueueKind } from "@/types/model";
import { isPhone, type PhoneReading } from "../phone/readPhone";
import { oneLine } from "../text";
import type { ColumnChoice } from "./choice";
import { columnWith } from "./nameColumns";
import { type PhoneSource, phoneSource } from "./phoneSources";
import { cellAt, type SheetRow } from "./rows";
import type { Sheet } from "./sheet";

export interface RowReader {
  /** The first usable number, else the first reason why there is none, else null. */
  phone: (row: SheetRow) => PhoneReading;
  name: (row: SheetRow) => string;
  firstName: (row: SheetRow) => string;
}

// Google labels each number in its own row, so there the mobile is found row by row.
function mobilesFirst(sources: PhoneSource[], row: SheetRow): PhoneSource[] {
  const firstLabelled = sources.findIndex((source) => source.isLabelledMobile);
  const mobiles = sources.filter((source) => source.isLabelledMobile?.(row));
  return [...new Set([...sources.slice(0, firstLabelled), ...mobiles, ...sources])];
}

export function rowReader(sheet: Sheet, choice: ColumnChoice, kind: QueueKind): RowReader {
  const sources = choice.phones
    .flatMap((index) => sheet.columns[index] ?? [])
    .map((column) => phoneSource(sheet, column));
  const labelled = sources.filter((source) => source.isLabelledMobile).length > 1;
  const given = columnWith(sheet.columns, "firstName")?.index;
  const firstNameColumn = choice.names.length > 1 ? (given ?? choice.names[0]) : given;

  return {
    phone: (row): PhoneReading => {
      let reason: PhoneReading = null;
      for (const source of labelled ? mobilesFirst(sources, row) : sources) {
        const reading = source.read(row);
        if (isPhone(reading))
          return kind === "text" && reading.extension ? { ...reading, extension: "" } : reading;
        reason ??= reading;
      }
      return reason;
    },
    name: (row) =>
      oneLine(choice.names.map((column) => cellAt(row, column)).join(" "), MAX_NAME_LENGTH),
    firstName: (row): string => {
      if (firstNameColumn === undefined || choice.names.length === 0) return "";
      const whole = oneLine(cellAt(row, firstNameColumn), MAX_NAME_LENGTH);
      // A greeting must not end in the middle of a word.
      return whole.slice(0, Math.max(0, `${whole} `.lastIndexOf(" ", MAX_FIRST_NAME_LENGTH)));
    }
  };
}
