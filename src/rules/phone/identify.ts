import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import type { Phone } from "@/types/model";
import { withoutPlus } from "./format";
import type { Region } from "./regions";

/** The last four digits never change how the start of a number is read. */
const INERT_ENDING = 4;

/** Gives equal strings for the same number and extension. */
export type Identify = (phone: Phone) => string;

// Two spellings of one number end in the same five digits, or six when neither is very short.
function sharedEndingOf(phones: readonly Phone[]): number {
  return phones.every(({ phoneKey }) => phoneKey.length >= 8) ? 6 : 5;
}

/**
 * Makes a comparer for the given phones, and only for those. Parsing is most of an import's cost,
 * so a number is parsed only when a differently spelled one ends like it.
 */
export function identifierFor(phones: readonly Phone[], region: Region): Identify {
  const sharedEnding = sharedEndingOf(phones);
  const spellingByEnding = new Map<string, string | null>();
  const international = new Set<string>();
  for (const { phoneKey } of phones) {
    const ending = phoneKey.slice(-sharedEnding);
    const seen = spellingByEnding.get(ending);
    spellingByEnding.set(ending, seen === undefined || seen === phoneKey ? phoneKey : null);
    if (phoneKey[0] === "+") international.add(phoneKey);
  }

  const fullStarts = new Map<string, string>();
  const inFull = (phoneKey: string): string => {
    // The same digits with and without "+" are one number, whatever the region makes of them.
    const spelling = international.has(`+${phoneKey}`) ? `+${phoneKey}` : phoneKey;
    const start = spelling.slice(0, -INERT_ENDING);
    let full = fullStarts.get(start);
    if (full === undefined) {
      const parsed = parsePhoneNumberFromString(spelling, region)?.number ?? spelling;
      full = withoutPlus(parsed).slice(0, -INERT_ENDING);
      fullStarts.set(start, full);
    }
    return full + spelling.slice(-INERT_ENDING);
  };

  return ({ phoneKey, extension }) => {
    const number = spellingByEnding.get(phoneKey.slice(-sharedEnding)) ?? inFull(phoneKey);
    return extension ? `${number},${extension}` : number;
  };
}
