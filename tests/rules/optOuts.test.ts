import { expect, test } from "vitest";
import { check, lines, refusedLines } from "../support/importing";

const barredFrom = (heading, cell) =>
  ["call", "text"]
    .filter(
      (kind) => check(lines(`phone,${heading}`, `4155550142,"${cell}"`), { kind }).validCount === 0
    )
    .join();

test.each([
  ["Do Not Call", "TRUE"],
  ["DoNotCall", "1"],
  ["do_not_contact", "yes"],
  ["DNC", "x"],
  ["Do Not Fax or Call", "y"],
  ["Do not allow Phone Calls", "Do Not Allow"],
  ["Opted Out", "2026-03-14"],
  ["Nicht anrufen", "WAHR"],
  ["OK to call", "No"],
  ["Lead Status", "Do Not Contact"],
  ["Tags", "expo; DNC"],
  ["Notes", "Asked us to stop. Do not call!"]
])("%s = %s holds for both queues", (heading, cell) =>
  expect(barredFrom(heading, cell)).toBe("call,text")
);

test.each([
  ["Do Not Text", "Y"],
  ["Opted out by SMS", "1"],
  ["SMS Opt Out", "true"],
  ["sms_opt_out__c", "1"],
  ["Accepts SMS Marketing", "no"],
  ["Status", "Unsubscribed"]
])("%s = %s holds for texts only", (heading, cell) =>
  expect(barredFrom(heading, cell)).toBe("text")
);

test.each([
  ["Do Not Call", "FALSE"],
  ["Do Not Call", "0"],
  ["Do Not Call", " no "],
  ["Do Not Call", ""],
  ["DNC", "Allow"],
  ["DNC Status", "OK to call"],
  ["DNC Checked", "yes"],
  ["Email Opt Out", "true"],
  ["Do Not Email", "true"],
  ["Fax Opt Out", "true"],
  ["SMS Consent", ""],
  ["Notes", "Do not call before 10"],
  ["Status", "Not on DNC"]
])("%s = %j bars nobody", (heading, cell) => expect(barredFrom(heading, cell)).toBe(""));

test("a mark beside the number counts", () => {
  expect(check("phone\n415-555-0142 (do not call)").invalidRows).toEqual([
    { rowNumber: 2, reason: "Marked do not call." }
  ]);
});

test("any other row with the number stays out too, above or below", () => {
  const result = check(
    lines(
      "phone,Do Not Call",
      "4155550142,",
      "+1 415 555 0142,1",
      "415-555-0142 x7,0",
      "4155550143,"
    )
  );
  expect(refusedLines(result)).toEqual([2, 3, 4]);
  expect(result.invalidRows[0].reason).toBe("Same number as row 3, which is marked Do Not Call.");
});

test("a mark covers the person's other numbers, but not their colleagues' switchboard", () => {
  const file = lines(
    "phone,Mobile,Company Phone,DNC",
    "4155550141 / 4155550144,4155550142,4155550100,y",
    "4155550142,,,",
    "4155550144,,,",
    "4155550145,4155550142,,",
    "4155550143,,4155550100,"
  );
  expect(refusedLines(check(file))).toEqual([2, 3, 4, 5]);
});
