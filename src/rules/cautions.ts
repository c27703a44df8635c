import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import type { ListRow, RowNote } from "@/types/model";
import { looksGarbled } from "./garbled";
import { digitsOf } from "./phone/format";
import type { Region } from "./phone/regions";

/** What libphonenumber-js doubts about a number. It is dialed as written all the same. */
export function numberCaution(phoneKey: string, region: Region): string | null {
  const international = phoneKey[0] === "+";
  if (!international && !region) return null;
  const parsed = parsePhoneNumberFromString(phoneKey, region);
  if (!parsed?.isPossible()) return "This number looks too short or too long.";
  if (international && parsed.number !== phoneKey)
    return "This number may have an extra digit after its country code.";
  if (parsed.countryCallingCode !== "1") {
    if (parsed.number === `+${phoneKey}`) return "This number may have lost its leading +.";
    // The option drops the zero only where it may be left off, as on Indian mobiles.
    if (digitsOf(parsed.formatNational({ nationalPrefix: false })) === `0${phoneKey}`)
      return "This number may have lost its leading zero.";
  }
  return parsed.isValid() ? null : "This number doesn't match any known area or range.";
}

/** What the rep should check before reaching this contact, or "". */
export function cautionFor(row: ListRow, region: Region): string {
  const name =
    looksGarbled(row.name) || looksGarbled(row.firstName) ? "This name looks garbled." : null;
  return [numberCaution(row.phoneKey, region), name].filter(Boolean).join(" ");
}

export function cautionsFor(rows: readonly ListRow[], region: Region): RowNote[] {
  return rows
    .map((row) => ({ rowNumber: row.rowNumber, reason: cautionFor(row, region) }))
    .filter(({ reason }) => reason !== "");
}
