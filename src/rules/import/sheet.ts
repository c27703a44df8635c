import { MAX_COLUMNS, MAX_FILE_BYTES, MAX_NAME_LENGTH, MAX_ROWS } from "@/constants/limits";
import type { Region } from "../phone/regions";
import { decode } from "./decode";
import { type Heading, readHeading } from "./headings";
import { hidesRows } from "./hiddenRows";
import { findLayout } from "./layout";
import { otherFormatMessage } from "./otherFormats";
import {
  EMPTY_FILE,
  ONE_COLUMN,
  Refusal,
  TOO_LARGE,
  TOO_MANY_COLUMNS,
  TOO_MANY_ROWS
} from "./refusal";
import { readRows, type SheetRow } from "./rows";

export interface Column extends Heading {
  index: number;
  /** The first cells that are not blank. */
  samples: string[];
}

/** A file read into rows and columns, before any column is chosen. */
export interface Sheet {
  columns: Column[];
  rows: SheetRow[];
  /** How many cells a row should have. */
  width: number;
  /** One byte a character: any accents rest on the guess that the file is Western European. */
  singleByte: boolean;
  region: Region;
}

const SAMPLES = 12;

function columnsOf(headings: Heading[], rows: SheetRow[]): Column[] {
  const count = rows.reduce((most, row) => Math.max(most, row.cells.length), headings.length);
  const columns = Array.from({ length: count }, (_, index): Column => {
    const heading = headings[index] ?? readHeading("");
    return { ...heading, title: heading.title || `Column ${index + 1}`, index, samples: [] };
  });
  for (const { index, samples } of columns) {
    for (let row = 0; row < rows.length && samples.length < SAMPLES; row += 1) {
      const cell = rows[row]?.cells[index];
      if (cell && cell.trim()) samples.push(cell.trim().slice(0, MAX_NAME_LENGTH));
    }
  }
  return columns;
}

// Some exports end every row but the header with a delimiter. Rows of one cell are footers.
function narrowest(rows: SheetRow[]): number {
  return rows.reduce(
    (least, { cells }) => (cells.length > 1 ? Math.min(least, cells.length) : least),
    MAX_COLUMNS
  );
}

/** Throws a Refusal when the bytes are not a list within the limits. */
export function readSheet(bytes: Uint8Array, region: Region): Sheet {
  if (bytes.length > MAX_FILE_BYTES) throw new Refusal(TOO_LARGE);
  let text = decode(bytes);
  const singleByte = text.length === bytes.length;
  const otherFormat = otherFormatMessage(text);
  if (otherFormat) throw new Refusal(otherFormat);
  if (text.includes("\r")) text = text.replaceAll("\r\n", "\n").replaceAll("\r", "\n");

  const layout = findLayout(text, region);
  const all = readRows(text, layout.delimiter, layout.rowsAbove + MAX_ROWS + 1);
  const rows = all.slice(layout.rowsAbove);
  if (all.length === 0) throw new Refusal(EMPTY_FILE);
  if (rows.length > MAX_ROWS) throw new Refusal(TOO_MANY_ROWS);
  if (all.some((row) => row.cells.length > MAX_COLUMNS)) throw new Refusal(TOO_MANY_COLUMNS);

  if (
    all.length > 1 &&
    all.every(({ cells }) => cells.length === 1 && /[,;\t]/.test(cells.join()))
  ) {
    throw new Refusal(ONE_COLUMN);
  }

  const hiding = rows.find((row) => hidesRows(row, layout, region));
  if (hiding) {
    throw new Refusal(
      `A quote (") opens on line ${hiding.line} and closes on line ${hiding.lastLine}, hiding the contacts between them. Remove both quotes and try again.`
    );
  }

  const width = Math.max(layout.headings.length, narrowest(rows));
  return { columns: columnsOf(layout.headings, rows), rows, width, singleByte, region };
}
