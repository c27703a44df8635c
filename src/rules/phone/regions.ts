import { type CountryCode, isSupportedCountry } from "libphonenumber-js/min";
import metadata from "libphonenumber-js/min/metadata";

/** The device's region. It is used to compare and to warn, never to rewrite a number. */
export type Region = CountryCode | undefined;

const CALLING_CODES = new Set([
  ...Object.keys(metadata.country_calling_codes),
  ...Object.keys(metadata.nonGeographic)
]);

export function regionFrom(code: string | null | undefined): Region {
  const upper = code?.toUpperCase() ?? "";
  return isSupportedCountry(upper) ? upper : undefined;
}

/** The calling code that these digits start with. No code is the start of another. */
export function callingCodeOf(digits: string): string | undefined {
  for (let length = 1; length <= 3; length += 1) {
    const code = digits.slice(0, length);
    if (CALLING_CODES.has(code)) return code;
  }
  return undefined;
}
