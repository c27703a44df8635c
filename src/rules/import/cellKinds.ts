import { isValidPhoneNumber } from "libphonenumber-js/min";
import type { Phone } from "@/types/model";
import { LOCAL_DIGITS } from "../phone/firstNumber";
import { isPhone, readPhone } from "../phone/readPhone";
import type { Region } from "../phone/regions";

const MAX_LABELLED_LENGTH = 60;
// A cell that still holds a delimiter beside a word was split on the wrong one.
const UNSPLIT = /[;\t|]\s*[^\s\d+(]|[^\s\d][,;\t|]|\d,[^\s\d]/;
// ZIP+4, Brazilian and Portuguese postcodes, a social security number, and a decimal.
const OTHER_SHAPES = /^(?:[1-9]\d{4}-\d{3,4}|\d{4}-\d{3}|\d{3}-\d\d-\d{4}|\d+\.\d+)$/;

const NOT_IN_A_NAME =
  /[\d@/:]|^(?:true|false|yes|no|male|female|mobile|work|home|mrs?|ms|dr|.)\.?$/i;

function numberIn(cell: string, region: Region): Phone | null {
  if (cell.length < LOCAL_DIGITS || cell.length > MAX_LABELLED_LENGTH || UNSPLIT.test(cell))
    return null;
  const reading = readPhone(cell, region);
  return isPhone(reading) && reading.phoneKey.length >= LOCAL_DIGITS ? reading : null;
}

/** Whether a cell is a phone number and little else. */
export function holdsNumber(cell: string, region: Region): boolean {
  return numberIn(cell, region) !== null;
}

/** The stricter test for a column whose heading does not say phone: an ID must not pass. */
export function isSurelyNumber(cell: string, region: Region): boolean {
  const reading = numberIn(cell, region);
  if (!reading) return false;
  if (isValidPhoneNumber(reading.phoneKey, region)) return true;
  return isSpelledAsPhone(reading.phoneRaw) && !OTHER_SHAPES.test(reading.phoneRaw);
}

export function couldBeName(cell: string): boolean {
  return !NOT_IN_A_NAME.test(cell);
}

export function mostly(samples: readonly string[], test: (cell: string) => boolean): boolean {
  return samples.length > 0 && samples.filter(test).length * 2 >= samples.length;
}

/** Punctuation or a leading zero, which a plain quantity or counter never has. */
export function isSpelledAsPhone(cell: string): boolean {
  return /^0{1,2}[1-9]|\D/.test(cell);
}
