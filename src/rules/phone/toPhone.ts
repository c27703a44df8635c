import {
  MAX_DIGITS,
  MAX_EXTENSION_DIGITS,
  MAX_SPELLING_LENGTH,
  MIN_DIGITS
} from "@/constants/limits";
import type { Phone } from "@/types/model";
import { digitsOf } from "./format";
import { aboutCell } from "./notNumbers";
import { callingCodeOf } from "./regions";

/** Holds a spelled number to the digit limits. Every Phone is made here. */
export function toPhone(spelling: string, extension: string): Phone | string {
  const digits = digitsOf(spelling);
  const international = spelling.includes("+");
  if (digits.length < MIN_DIGITS)
    return aboutCell(`% has fewer than ${MIN_DIGITS} digits.`, spelling);
  if (digits.length > MAX_DIGITS)
    return aboutCell(`% has more than ${MAX_DIGITS} digits.`, spelling);
  if (international && !callingCodeOf(digits))
    return aboutCell("% starts with an unknown country code.", spelling);
  if (extension.length > MAX_EXTENSION_DIGITS)
    return `The extension has more than ${MAX_EXTENSION_DIGITS} digits.`;
  const phoneKey = international ? `+${digits}` : digits;
  return {
    phoneRaw: spelling.length > MAX_SPELLING_LENGTH ? phoneKey : spelling,
    phoneKey,
    extension
  };
}
