import { anyOf, oneLine } from "../text";

const DAY = "(?:0?[1-9]|[12]\\d|3[01])";
const MONTH = "(?:0?[1-9]|1[0-2])";
const YEAR = "(?:19|20)\\d\\d";
const MONTH_NAME = `${anyOf("jan, feb, mar, apr, may, jun, jul, aug, sep, oct, nov, dec")}[a-z]*`;
const DATE = [
  `${YEAR}[-/.]${MONTH}[-/.]${DAY}`,
  `(?:${DAY}[-/.]${MONTH}|${MONTH}[-/.]${DAY})[-/.](?:${YEAR}|\\d\\d)`,
  `${DAY}[- ]${MONTH_NAME}[- ,]+(?:${YEAR}|\\d\\d)`,
  `${MONTH_NAME}\\.? ${DAY},? ${YEAR}`
].join("|");
const OCTET = "(?:25[0-5]|2[0-4]\\d|1\\d\\d|[1-9]?\\d)";

// Things made of digits that are not phone numbers. "%" stands for the cell.
const LOOKALIKES: [pattern: string, reason: string][] = [
  [
    "[+-]?\\d+(?:[.,]\\d+)?e[+-]?\\d{1,3}$",
    "The spreadsheet shortened this number to %. Format the column as text and export again."
  ],
  ["-\\d+$", "The spreadsheet worked this number out as a sum: %. Format the column as text."],
  [`(?:${DATE})(?:$|t\\d|,?;| [a-z(])`, "% is a date, not a phone number."],
  [`(?:${OCTET}\\.){3}${OCTET}$`, "% is an IP address, not a phone number."],
  [
    "(?:[$€£¥] ?\\d.*|[\\d.,]+ ?[$€£¥%]|\\d{5,}\\.\\d\\d?|-\\d+\\.\\d+)$",
    "% is an amount, not a phone number."
  ],
  ["[^\\s@]+@\\S+$", "% is an email address, not a phone number."],
  ["(?:https?://|www\\.)", "% is a web address, not a phone number."]
];

const startsWith = (pattern: string): RegExp => new RegExp(`^(?:${pattern})`, "i");
const ANY = startsWith(LOOKALIKES.map(([pattern]) => pattern).join("|"));
const EACH = LOOKALIKES.map(([pattern, reason]) => ({ pattern: startsWith(pattern), reason }));

/** Puts the start of a cell in place of a reason's "%". */
export function aboutCell(reason: string, cell: string): string {
  return reason.replace("%", () => oneLine(cell, 40));
}

/** Says what a cell holds when that is clearly something other than a phone number. */
export function lookalikeReason(text: string): string | null {
  const found = ANY.test(text) && EACH.find(({ pattern }) => pattern.test(text));
  return found ? aboutCell(found.reason, text) : null;
}
