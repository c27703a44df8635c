import type { Phone } from "@/types/model";
import { anyOf } from "../text";
import { firstNumber, FULL_DIGITS, LOCAL_DIGITS } from "./firstNumber";
import { digitsOf } from "./format";
import { aboutCell, lookalikeReason } from "./notNumbers";
import type { Region } from "./regions";
import { toPhone } from "./toPhone";
import { unwrap } from "./unwrap";

/** A number, the reason why the cell holds none, or null for a blank cell. */
export type PhoneReading = Phone | string | null;

const MAX_CELL_LENGTH = 400;

const LETTER = "[a-z\\u00c0-\\u052f]";
const LABEL = anyOf(`tel, telephone, phone, ph, cell, mobile, mob, home, work, office, direct, main,
  or, and, after, before, [chmtwx]`);
const EXTENSION_WORD =
  anyOf(`extension, extn?, ex, xt?, poste, durchwahl, dw, ramal, anexo, interno,
  int, доб, вн, 内線, 分机, 转`);

const RUN = /(?:\(? ?\+[ (]*|\( ?)?\d(?:[\d ()./-]*\d)?/;
const EXTENSION = new RegExp(
  `^(?:[\\s,;()./-]*${EXTENSION_WORD}[\\s.:=#-]*| +# ?(?=\\d{1,6}$)|(?:,+|[;p])(?=\\d{1,6}$))(\\d+)`,
  "i"
);
// "Tel/Fax" is a line that someone answers.
const FAX_BEFORE = /(?:^|[^a-z/])(?:tele)?fax|^f[:.]/i;
const FAX_AFTER = /^[\s(-]*fax\b(?![\s:.]*[+(\d])\)?/i;
const GLUED_BEFORE = new RegExp(`${LETTER}-?$`, "i");
const GLUED_AFTER = new RegExp(`^[.-]?${LETTER}`, "i");
const MIXED_AFTER = /^[ )]+[a-z]+\d/i;
const WORD_AFTER = new RegExp(`^[ )]+${LETTER}`, "i");
const LABEL_BEFORE = new RegExp(`\\b${LABEL}[\\s:.-]*$`, "i");
const LABEL_AFTER = new RegExp(`^[ .-]*${LABEL}\\b`, "i");

export function isPhone(reading: PhoneReading): reading is Phone {
  return reading !== null && typeof reading !== "string";
}

// Words may stand beside a number as its label, but not inside it.
function hasLettersForDigits(before: string, number: string, after: string): boolean {
  const digits = digitsOf(number).length;
  const short = digits <= LOCAL_DIGITS;
  const touchesBefore = /^\d/.test(number) && GLUED_BEFORE.test(short ? before.trimEnd() : before);
  if (touchesBefore && !LABEL_BEFORE.test(before)) return true;
  if (GLUED_AFTER.test(after)) return digits < FULL_DIGITS || !LABEL_AFTER.test(after);
  if (MIXED_AFTER.test(after)) return digits < FULL_DIGITS;
  return short && WORD_AFTER.test(after) && !LABEL_AFTER.test(after);
}

/** Reads the first number in a cell. It never joins digits that the cell keeps apart. */
export function readPhone(cell: string, region: Region): PhoneReading {
  if (cell.length > MAX_CELL_LENGTH && cell.trim().length > MAX_CELL_LENGTH) {
    return "This cell is far too long to be a phone number.";
  }
  const text = cell && unwrap(cell);
  if (text === "") return null;
  const lookalike = lookalikeReason(text);
  if (lookalike) return lookalike;

  const run = RUN.exec(text);
  if (!run) return aboutCell("“%” has no digits.", text);
  const number = firstNumber(run[0], region);
  if (number === null)
    return aboutCell("% has extra digits, so it's unclear where the number ends.", text);
  if (number === text) return toPhone(number, "");

  const before = text.slice(0, run.index);
  const rest = text.slice(run.index + number.length);
  const [spelledExtension = "", extension = ""] = EXTENSION.exec(rest) ?? [];
  const after = rest.slice(spelledExtension.length);
  if (/\*|(?:^|[^a-z ])#/i.test(before) || /[*#]/.test(after)) {
    return aboutCell("% holds a * or # code, which Dialstep never dials.", text);
  }
  if (FAX_BEFORE.test(before) || FAX_AFTER.test(after)) {
    const next = readPhone(after.replace(FAX_AFTER, ""), region);
    return isPhone(next) ? next : aboutCell("% is a fax number.", text);
  }
  if (hasLettersForDigits(before, number, after))
    return aboutCell("% has letters in place of digits.", text);
  // A bracket that closes after the last digit was never part of the spelling.
  return toPhone((number.includes(")") ? number : number.replace("(", "")).trim(), extension);
}
