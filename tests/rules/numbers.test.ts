import { getCountries, getExampleNumber } from "libphonenumber-js/min";
import examples from "libphonenumber-js/mobile/examples";
import { describe, expect, test } from "vitest";
import { numberCaution } from "@/rules/cautions";
import { dialString } from "@/rules/phone/format";
import { isPhone, readPhone } from "@/rules/phone/readPhone";

function dialed(cell, region = "US") {
  const reading = readPhone(cell, region);
  return isPhone(reading) ? dialString(reading, "call") : reading;
}

describe("one number, however it is dressed", () => {
  test.each([
    "(415) 555-0142",
    " 415.555.0142 ",
    "415/555-0142",
    "415 - 555 - 0142",
    "415_555_0142",
    "'4155550142",
    '="4155550142"',
    "tel:415-555-0142",
    "tel://4155550142",
    "4155550142.0",
    "4155550142,00",
    "4,155,550,142",
    "415-555-0142 (cell)",
    "415-555-0142-cell",
    "Mobile: 415 555 0142",
    "Tel.415 555 0142",
    "Phone #: 415 555 0142",
    "Phone 2: 415 555 0142",
    "(415-555-0142)",
    "\u202a415\u2011555\u20110142\u202c",
    "415\u00a0555\u200b0142",
    "４１５－５５５－０１４２",
    "٤١٥٥٥٥٠١٤٢",
    "۴۱۵۵۵۵۰۱۴۲",
    "४१५५५५०१४२",
    "415-555-0142²",
    "415-555-0142 after 5",
    "415-555-0142 9-5",
    "415 555 0142 (2)",
    "415-555-0142 - 2nd line",
    "4155550142 94107",
    "415-555-0142.",
    "415-555-0142 / 0143",
    "415-555-0142 415-555-0143",
    "415-555-0142, 415-555-0143",
    "4155550142,4155550143",
    "415-555-0142 ::: 415-555-0143",
    "415-555-0142\n415-555-0143",
    "Fax: 415-555-0199, Tel: 415-555-0142",
    "415-555-0199 (fax) 415-555-0142",
    "415-555-0142 Fax: 415-555-0199",
    "Halifax office: 415-555-0142"
  ])("%j", (cell) => expect(dialed(cell)).toBe("4155550142"));
});

test.each([
  ["+1 555 0100", "+15550100"],
  ["(+1) 415 555 0142", "+14155550142"],
  ["＋１４１５５５５０１４２", "+14155550142"],
  ["tel:%2B14155550142", "+14155550142"],
  ["+1.4155550142", "+14155550142"],
  ["1 (415) 555-0142", "14155550142"],
  ["001-415-555-0142", "0014155550142"],
  ["011 44 20 7946 0018", "011442079460018"],
  ["+44 (0)20 7946 0018", "+442079460018"],
  ["0044 (0) 20 7946 0018", "00442079460018"],
  ["+44 20 7946 0018 +44 20 7946 0019", "+442079460018"],
  ["+44 20 7946 0018 020 7946 0019", "+442079460018"],
  ["+49 (30) 23125-101", "+493023125101"],
  ["+49 6221 / 123456", "+496221123456"],
  ["555-0110 or 555-0111", "5550110"],
  ["555-0110 555-0111", "5550110"],
  ["555 0110 555 0111", "5550110"],
  ["5550110 5550111", "5550110"],
  ["555-0110/0111", "5550110"],
  ["555-0110; 555-0111", "5550110"],
  ["12345 / 12346", "12345"],
  ["[415] 555-0142 x", "4155550142"],
  ["12345", "12345"],
  ["123456789012345", "123456789012345"]
])("%j is dialed as %s", (cell, number) => expect(dialed(cell)).toBe(number));

test.each([
  ["GB", "020 7946 0018 020 7946 0019", "02079460018"],
  ["GB", "020 7946 0018 5pm", "02079460018"],
  ["GB", "020 7946 0018/19", "02079460018"],
  ["DE", "030 / 23125 101", "03023125101"],
  ["DE", "030 23125 - 101", "03023125101"],
  ["DE", "0171/392/0012", "01713920012"],
  ["DE", "030/23125101/102", "03023125101"],
  ["DE", "030 23125 101 0171 3920012", "03023125101"],
  ["FR", "01.99.00.12.00", "0199001200"],
  ["FR", "01 99 00 12 34 06 39 98 12 34", "0199001234"],
  ["ES", "612 345 678 móvil", "612345678"],
  ["BR", "(11) 91234-5678", "11912345678"],
  ["IN", "98765 43210", "9876543210"]
])("in %s, %j is dialed as %s", (region, cell, number) =>
  expect(dialed(cell, region)).toBe(number)
);

test.each([
  " x12",
  "x12",
  " ext. 12",
  " EXT12",
  ", Extension 12",
  " (ext 12)",
  ";ext=12",
  ",12",
  " #12",
  " x12 / 415-555-0143"
])("%j is an extension", (tail) => expect(dialed(`415-555-0142${tail}`)).toBe("4155550142,12"));

test("the second number's extension stays with the second number", () => {
  expect(dialed("415-555-0142 / 415-555-0143 x12")).toBe("4155550142");
});

test.each([
  ["4.16E+09", /shortened/],
  ["4,15556E+09", /shortened/],
  ["-907779", /sum/],
  ["*21*4155550199#", /\* or #/],
  ["*67 415 555 0142", /\* or #/],
  ["#31#4155550142", /\* or #/],
  ["4155550142,,123#", /\* or #/],
  ["1-800-555-CALL", /letters/],
  ["1 800 555 CALL", /letters/],
  ["415-555-O142", /letters/],
  ["415 555 014O", /letters/],
  ["O20 7946 0018", /letters/],
  ["INV-20260314", /letters/],
  ["+44 20 7946 OO18", /letters/],
  ["2026-03-14", /date/],
  ["14/03/2026", /date/],
  ["3/14/26 9:30 AM", /date/],
  ["14.03.2026", /date/],
  ["2026-03-14T09:30:00Z", /date/],
  ["2026-03-14 09:30", /date/],
  ["14-Mar-2026", /date/],
  ["192.0.2.141", /IP address/],
  ["$1,200,000", /amount/],
  ["1234567.89", /amount/],
  ["4155550142@example.com", /email/],
  ["https://example.com/4155550142", /web address/],
  ["415-555-0199 (fax)", /fax/],
  ["+999 415 555 0142", /unknown country code/],
  ["+0 415 555 0142", /unknown country code/],
  ["1234", /fewer than 5/],
  ["415, 555 0142", /fewer than 5/],
  ["1234567890123456", /more than 15/],
  ["1234 5678 9012 3456", /more than 15/],
  ["+44 20 7946 0018 12", /extra digits/],
  ["94107 415-555-0142", /extra digits/],
  ["n/a", /no digits/],
  ["9".repeat(401), /too long/]
])("%j is refused: %s", (cell, reason) => expect(readPhone(cell, "US")).toMatch(reason));

test.each(["", "   ", "\u00a0", "\u200b", "'"])("%j is blank", (cell) =>
  expect(dialed(cell)).toBeNull()
);

test.each([
  ["7700900456", "GB", /leading zero/],
  ["442079460018", "GB", /leading \+/],
  ["+4402079460018", "US", /extra digit/],
  ["+15550100", "US", /too short/],
  ["1231231234", "US", /known area/]
])("%s in %s gets a caution", (number, region, caution) =>
  expect(numberCaution(number, region)).toMatch(caution)
);

test.each([
  ["4155550142", "US"],
  ["14155550142", "US"],
  ["9876543210", "IN"],
  ["02079460018", "GB"],
  ["+442079460018", undefined],
  ["5550142", undefined]
])("%s in %s gets none", (number, region) => expect(numberCaution(number, region)).toBeNull());

test("every country's example number reads whole, alone and before a second number", () => {
  for (const region of getCountries()) {
    const example = getExampleNumber(region, examples);
    for (const spelling of [example.formatNational(), example.formatInternational()]) {
      const number = spelling.replace(/[^+\d]/g, "");
      if (number.length < 7) continue;
      expect([dialed(spelling, region), dialed(spelling, "US")]).toEqual([number, number]);
      for (const between of [" / ", ", ", " ", " - "]) {
        expect(dialed(spelling + between + spelling, region)).toBeOneOf([
          number,
          expect.stringMatching(/digits/)
        ]);
      }
    }
  }
});
