import { isValidPhoneNumber, validatePhoneNumberLength } from "libphonenumber-js/min";
import { MAX_DIGITS } from "@/constants/limits";
import { digitsOf } from "./format";
import { callingCodeOf, type Region } from "./regions";

/** The fewest digits that can be a number in their own right, beside other text. */
export const LOCAL_DIGITS = 7;
/** From here on a number is taken to have its area code. */
export const FULL_DIGITS = 10;

// Spellings that show by themselves where the number ends.
const CLOSED_SHAPES = [
  /^(?:\(?(?:\+|00)?1\)?[ .-]?)?\(?[2-9]\d\d\)?[ ./-]{0,3}\d{3}[ ./-]{0,3}\d{4}(?!\d)/,
  /^[2-9]\d\d[.-]\d{4}(?= )/,
  /^[2-9]\d\d \d{4}(?=[ -]+\d{3}[ .-]\d{4})/,
  /^[1-9]\d{4,}(?= \/ )/,
  /^(?!00|011)\d{7,}(?=[ -]+\d{7})/
];
const INTERNATIONAL = /^\(?(?:\+|00|011)/;
const GAP = /[ ()./-]+/g;

interface Cut {
  left: string;
  gap: string;
  right: string;
  leftDigits: number;
  rightDigits: number;
}

function cutsOf(run: string, digits: number): Cut[] {
  return Array.from(run.matchAll(GAP), ({ 0: gap, index }): Cut => {
    const left = run.slice(0, index);
    const leftDigits = digitsOf(left).length;
    const right = run.slice(index + gap.length);
    return { left, gap, right, leftDigits, rightDigits: digits - leftDigits };
  }).filter(({ leftDigits }) => leftDigits >= LOCAL_DIGITS);
}

// A slash or a bracket may follow an area code ("030 / 23125 101") or a whole number.
function endsNumber({ left, gap, leftDigits, rightDigits }: Cut): boolean {
  // A lone digit before a bracket, as in "8 (912)", may be the start of the next number.
  if (!gap.includes("/") && (!gap.includes("(") || /\D\d$/.test(left))) return false;
  if (leftDigits >= FULL_DIGITS) return true;
  return !INTERNATIONAL.test(left) && (rightDigits >= LOCAL_DIGITS || !left.includes("/"));
}

// The first number of each length and start is judged for all that follow, which spares a parse a
// row. Where a trunk prefix varies in length, as in Brazil, their own verdict could differ.
const tooLongByShape = new Map<string, boolean>();

function isTooLong(run: string, digits: string, region: Region): boolean {
  const plus = run.includes("+") ? "+" : "";
  const start = plus ? callingCodeOf(digits) : digits.slice(0, INTERNATIONAL.test(run) ? 5 : 2);
  const trunk = digits[start?.length ?? 0] === "0";
  const shape = `${region} ${plus}${start} ${trunk} ${digits.length}`;
  let tooLong = tooLongByShape.get(shape);
  if (tooLong === undefined) {
    const verdict = validatePhoneNumberLength(plus + digits, region);
    tooLong = verdict === "TOO_LONG" || verdict === "INVALID_LENGTH";
    tooLongByShape.set(shape, tooLong);
  }
  return tooLong;
}

/**
 * The first number in a run of digits and punctuation. Null when a few digits trail a whole
 * number, since they could as well be a typing slip inside it.
 */
export function firstNumber(run: string, region: Region): string | null {
  for (const shape of CLOSED_SHAPES) {
    const closed = shape.exec(run);
    if (closed) return closed[0];
  }
  const digits = digitsOf(run);
  const marked = run.includes("/") || run.lastIndexOf("(") >= LOCAL_DIGITS;
  const atMark = marked && cutsOf(run, digits.length).find(endsNumber);
  if (atMark) return firstNumber(atMark.left, region);
  if (digits.length <= FULL_DIGITS || !isTooLong(run, digits, region)) return run;

  // A foreign number that has lost its "+" only seems too long.
  if (isValidPhoneNumber(`+${digits.replace(/^00/, "")}`)) return run;
  const whole = cutsOf(run, digits.length).filter(({ left }) => isValidPhoneNumber(left, region));
  if (whole.length === 0) {
    const twoNumbersLong = digits.length >= 2 * LOCAL_DIGITS && digits.length <= MAX_DIGITS;
    return twoNumbersLong && run !== digits && !INTERNATIONAL.test(run) ? null : run;
  }
  // Where numbers vary in length, several cuts can be valid. The second number's zero settles it.
  const pairs = whole.filter(
    ({ right, rightDigits }) =>
      isValidPhoneNumber(right, region) || (right[0] === "0" && rightDigits >= LOCAL_DIGITS)
  );
  const clear = pairs.length > 1 ? pairs.filter(({ right }) => right[0] === "0") : pairs;
  return clear.length === 1 && clear[0] ? clear[0].left : null;
}
