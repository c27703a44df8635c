import { joinParts } from "../phone/joinParts";
import { isPhone, type PhoneReading, readPhone } from "../phone/readPhone";
import { holdsNumber } from "./cellKinds";
import { isPhoneRole, type PartRole, type Role } from "./headings";
import { cellAt, type SheetRow } from "./rows";
import type { Column, Sheet } from "./sheet";

/** A phone column together with the columns that complete or describe it. */
export interface PhoneSource {
  role: Role;
  read: (row: SheetRow) => PhoneReading;
  /** Every number in the cell, not only the first. */
  readAll: (row: SheetRow) => PhoneReading[];
  /** Null when the file has no label for this column's numbers. */
  isLabelledMobile: ((row: SheetRow) => boolean) | null;
}

const SHIFTED =
  "This row has more cells than the others, so its number is uncertain. A name or note may need quotes.";
const BETWEEN_NUMBERS = /[,;|/\n]|:::| or /;
const NOT_FOR_CALLS = /fax|pager|assist/i;
const LINE_LABEL = /^(?:mobile|cell|landline|home|work|(?:\w+ )?fax)$/i;
const MOBILE_LABEL = /mobil|cell|m[oó]vil|handy|portable|iphone/i;

// "Prefix" may be a title or an area code, and "Type" may describe the contact and not the line.
function isMeantAsPart({ key, samples }: Column): boolean {
  if (key === "prefix") return samples.some((cell) => /^(?:\+|00)/.test(cell));
  if (key === "type" || key === "label") return samples.some((cell) => LINE_LABEL.test(cell));
  return samples.length > 0;
}

// A bare "Ext" belongs to the nearest landline before it, never to a mobile beside that.
function ownerOfExtension(extension: Column, lines: Column[]): Column | undefined {
  const landlines = lines.filter(({ role }) => role !== "mobile");
  return landlines.findLast(({ index }) => index < extension.index) ?? landlines[0] ?? lines[0];
}

function partOf(columns: Column[], phone: Column, role: PartRole): number | undefined {
  const parts = columns.filter(
    (column) => column.role === role && column !== phone && isMeantAsPart(column)
  );
  if (parts.length === 0) return undefined;
  const named = parts.filter(({ stem }) => stem === phone.stem);
  const shared = role === "label" ? [] : parts.filter(({ stem }) => stem === "");
  const fitting = named.length > 0 ? named : shared;
  if (role !== "extension")
    return (fitting.findLast(({ index }) => index < phone.index) ?? fitting[0])?.index;
  const lines = columns.filter((column) => column === phone || isPhoneRole(column.role));
  return fitting.find((part) => part.stem !== "" || ownerOfExtension(part, lines) === phone)?.index;
}

export function phoneSource({ columns, width, region }: Sheet, phone: Column): PhoneSource {
  const callingCode = partOf(columns, phone, "callingCode");
  const areaCode = partOf(columns, phone, "areaCode");
  const extension = partOf(columns, phone, "extension");
  const label = partOf(columns, phone, "label");
  const split = (callingCode ?? areaCode ?? extension) !== undefined;

  // An unquoted comma further left pushes another cell, such as an ID, under the phone heading.
  const mayBeShifted = ({ cells }: SheetRow): boolean =>
    cells.length > width &&
    phone.index > 0 &&
    cells
      .slice(phone.index + 1, phone.index + 1 + cells.length - width)
      .some((cell) => holdsNumber(cell, region));

  const completed = (text: string, row: SheetRow): PhoneReading => {
    const reading = readPhone(text, region);
    if (!split || !isPhone(reading)) return reading;
    return joinParts(reading, {
      callingCode: cellAt(row, callingCode),
      areaCode: cellAt(row, areaCode),
      extension: cellAt(row, extension)
    });
  };

  return {
    role: phone.role,
    read: (row): PhoneReading => {
      if (label !== undefined && NOT_FOR_CALLS.test(cellAt(row, label))) return null;
      return mayBeShifted(row) ? SHIFTED : completed(cellAt(row, phone.index), row);
    },
    readAll: (row): PhoneReading[] => {
      const cell = cellAt(row, phone.index);
      const [, ...later] = cell.split(BETWEEN_NUMBERS, 10);
      return [cell, ...later].map((text) => completed(text, row));
    },
    isLabelledMobile:
      label === undefined ? null : (row): boolean => MOBILE_LABEL.test(cellAt(row, label))
  };
}
