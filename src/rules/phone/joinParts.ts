import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import type { Phone } from "@/types/model";
import { FULL_DIGITS } from "./firstNumber";
import { digitsOf, withoutPlus } from "./format";
import { aboutCell } from "./notNumbers";
import { plainCharacters } from "./plainCharacters";
import { toPhone } from "./toPhone";
import { callingCodeOf } from "./regions";

/** The cells that hold the rest of a number. Each may be blank. */
export interface NumberParts {
  callingCode: string;
  areaCode: string;
  extension: string;
}

// How many leading digits fall away behind a calling code, by the number's length and start.
const droppedByShape = new Map<string, number>();

// Britain drops its leading zero, Italy keeps it, and some cells repeat the code.
function nationalPart(digits: string, code: string): string {
  // Digits that look like the code may be an area code, which the next two settle.
  const start = digits.slice(0, digits.startsWith(code) ? code.length + 2 : 2);
  const shape = `${code} ${digits.length} ${start}`;
  const dropped = droppedByShape.get(shape);
  if (dropped !== undefined) return digits.slice(dropped);
  const parsed = parsePhoneNumberFromString(digits, { defaultCallingCode: code });
  if (parsed?.countryCallingCode !== code) return digits;
  const national = parsed.nationalNumber;
  if (digits.endsWith(national) && parsed.isValid()) {
    droppedByShape.set(shape, digits.length - national.length);
  }
  return national;
}

// Null when the cell's digits are not one plain group, as in 1.2E+01.
function digitsIn(cell: string): string | null {
  if (/^\+?\d*$/.test(cell)) return withoutPlus(cell);
  const text = plainCharacters(cell.slice(0, 80)).replace(/\.0+\s*$|^#DIV\/0!/, "");
  return /^\D*(?:(?:1-(?=\d{3}\D*$))?\d+\D*)?$/.test(text) ? digitsOf(text) : null;
}

function readParts(cells: NumberParts): NumberParts | string {
  const parts = { ...cells };
  for (const part of ["callingCode", "areaCode", "extension"] as const) {
    const digits = cells[part] && digitsIn(cells[part]);
    if (digits === null)
      return aboutCell("% can't be read as a code or an extension.", cells[part]);
    parts[part] = digits;
  }
  return parts;
}

/** Puts together a number that the file splits over columns. */
export function joinParts(phone: Phone, cells: NumberParts): Phone | string {
  const parts = readParts(cells);
  if (typeof parts === "string") return parts;
  const extension = phone.extension || parts.extension;
  if (phone.phoneKey[0] === "+") return toPhone(phone.phoneRaw, extension);

  const prefix = parts.callingCode.replace(/^(?:011(?=\d)|0+)/, "");
  const code = callingCodeOf(prefix) ?? "";
  // Only North America writes an area code into its calling code, as in "+1-242".
  if (prefix !== code && !/^1\d{3}$/.test(prefix))
    return aboutCell("% is an unknown country code.", parts.callingCode);

  const local = phone.phoneKey.length < FULL_DIGITS && phone.phoneKey[0] !== "0";
  const area = local ? parts.areaCode || prefix.slice(code.length) : "";
  const digits = area + phone.phoneKey;
  const dialsAbroad =
    digits.startsWith("00") || (digits.startsWith(`011${code}`) && digits.length > FULL_DIGITS + 2);
  if (!code || dialsAbroad) return toPhone(`${area} ${phone.phoneRaw}`.trim(), extension);

  const national = nationalPart(digits, code);
  return toPhone(`+${code} ${national === phone.phoneKey ? phone.phoneRaw : national}`, extension);
}
