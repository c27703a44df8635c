import type { ListRow, QueueKind } from "@/types/model";
import { isPhone } from "../phone/readPhone";
import { type ColumnChoice, suggestedChoice } from "./choice";
import { buildList, validRows } from "./contacts";
import { type RowReader, rowReader } from "./rowReader";
import type { SheetRow } from "./rows";
import type { Sheet } from "./sheet";

export interface Offer {
  choice: ColumnChoice;
  samples: ListRow[];
}

const SAMPLE_CONTACTS = 3;
const SAMPLED_ROWS = 30;

function differs(sheet: Sheet, a: ColumnChoice, b: ColumnChoice, kind: QueueKind): boolean {
  if (a.names.join() !== b.names.join()) return true;
  if (a.phones.join() === b.phones.join()) return false;
  const numberFrom = (reader: RowReader, row: SheetRow): string => {
    const reading = reader.phone(row);
    return isPhone(reading) ? reading.phoneKey : "";
  };
  const [first, second] = [rowReader(sheet, a, kind), rowReader(sheet, b, kind)];
  const added = b.phones.filter((column) => !a.phones.includes(column));
  const sameStart = a.phones[0] === b.phones[0];
  return sheet.rows.some((row) => {
    if (!added.some((column) => row.cells[column])) return false;
    const number = numberFrom(first, row);
    return !(number && sameStart) && number !== numberFrom(second, row);
  });
}

/** The suggested columns, unless they would give the same list as the headed ones. */
export function offerFor(sheet: Sheet, headed: ColumnChoice | null, kind: QueueKind): Offer | null {
  const choice = suggestedChoice(sheet, kind);
  if (!choice || (headed && !differs(sheet, headed, choice, kind))) return null;
  const top = buildList({ ...sheet, rows: sheet.rows.slice(0, SAMPLED_ROWS) }, choice, kind);
  return { choice, samples: validRows(top).slice(0, SAMPLE_CONTACTS) };
}
