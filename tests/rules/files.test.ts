import { describe, expect, test } from "vitest";
import { sampleCsv } from "../../dev/sampleLists";
import { check, contactsOf, lines, refusedLines } from "../support/importing";

const CLEAN = lines("name,phone", "Zoë Hart,415 555 0142", "Tomás Gil,+1 628 555 0118");
const at = (first, second = first + 1) => [
  `${first} Zoë Hart 4155550142`,
  `${second} Tomás Gil +16285550118`
];
const MB2 = 2 * 1024 * 1024;

describe("reads like the clean file", () => {
  test.each([
    ["as it is", CLEAN, at(2)],
    [
      "a byte-order mark, case and spaces",
      `\ufeff${CLEAN.replace("name,phone", " NAME ,Phone ")}`,
      at(2)
    ],
    ["semicolons", CLEAN.replaceAll(",", ";"), at(2)],
    [
      "semicolons with a comma in a heading",
      CLEAN.replaceAll(",", ";").replace("phone", "phone;notes, misc"),
      at(2)
    ],
    ["tabs", CLEAN.replaceAll(",", "\t"), at(2)],
    ["tabs after an empty first column", CLEAN.replaceAll(",", "\t").replace(/^/gm, "\t"), at(2)],
    ["pipes", CLEAN.replaceAll(",", " | "), at(2)],
    ["a sep= line", `sep=;\r\n${CLEAN.replaceAll(",", ";")}`, at(3)],
    ["mixed line endings", CLEAN.replace("\nZ", "\r\nZ").replace("\nT", "\rT"), at(2)],
    ["title rows", `Phone list, west;\n;\n${CLEAN.replaceAll(",", ";")}`, at(4)],
    ["a title with a phone number", `Questions?,415 555 0100\n${CLEAN}`, at(3)],
    ["a header on line 20", "Report\n".repeat(19) + CLEAN, at(21)],
    ["blank rows", `\n${CLEAN.replace("\nT", '\n\n,\n"",""\n  \nT')}\n,\n`, at(3, 8)],
    ["a chat's code fence", "```csv\n" + CLEAN + "\n```", at(3)],
    ["every cell quoted", CLEAN.replace(/[^,\n]+/g, '"$&"'), at(2)],
    ["spaces round quotes", CLEAN.replace(/[^,\n]+/g, ' "$&" '), at(2)],
    ["a trailing delimiter on the rows", CLEAN.replace(/\d$/gm, "$&,"), at(2)],
    ["Excel's padding", CLEAN.replace(/$/gm, ",".repeat(16382)), at(2)],
    ["an unclosed quote in a name", CLEAN.replace("Zoë", '"Zoë'), at(2)],
    [
      "an unclosed quote before a proper one",
      `${CLEAN.replace("0142", '0142,"after 3')},"a, b"`,
      at(2)
    ],
    ["UTF-16", Buffer.from(`\ufeff${CLEAN}`, "utf16le"), at(2)],
    ["UTF-16, big-endian", Buffer.from(`\ufeff${CLEAN}`, "utf16le").swap16(), at(2)],
    ["Windows-1252", Buffer.from(CLEAN, "latin1"), at(2)]
  ])("%s", (_, content, contacts) => {
    expect(contactsOf(content)).toEqual(contacts);
    expect(check(content)).toMatchObject({ emptyCount: 0, duplicateCount: 0, invalidRows: [] });
  });
});

describe("names", () => {
  test.each([
    ['Robert "Bob" Hale', 'Robert "Bob" Hale'],
    ['"Robert "Bob" Hale, Jr"', 'Robert "Bob" Hale, Jr'],
    ['"Bob" Hale', '"Bob" Hale'],
    [' "Hale, Bob"', "Hale, Bob"],
    ['"Bob\n\tHale"', "Bob Hale"],
    ["  Bob   Hale ", "Bob Hale"],
    ["Jose\u0301", "José"],
    ["x".repeat(200), "x".repeat(80)],
    [`${"x".repeat(79)}🌵`, "x".repeat(79)],
    ...["", "=1+1", "<b>Ann</b>", "A$&B {name}", "ليلى حداد", "__proto__", "null"].map((name) => [
      name,
      name
    ])
  ])("%j", (cell, name) =>
    expect(check(`name,phone\n${cell},4155550142`).contacts[0].name).toBe(name)
  );

  test("Windows-1252 keeps its curly quote", () => {
    expect(contactsOf(Buffer.from("name,phone\nO\x92Hara,4155550142", "latin1"))).toEqual([
      "2 O’Hara 4155550142"
    ]);
  });

  test.each([
    ["Windows-1251", "\xc8\xe2\xe0\xed"],
    ["Shift JIS", "\x93\x63\x92\x86"],
    ["Mac Roman", "Jos\x8e"],
    ["UTF-8 mixed with Windows-1252", "Jos\xc3\xa9 Mu\xf1oz"]
  ])("%s is refused, not garbled", (_, name) => {
    expect(contactsOf(Buffer.from(`name,phone\n${name},4155550142`, "latin1"))).toMatch(
      /line 2.*save as CSV UTF-8/
    );
  });

  test("a name garbled before it reached the file gets a caution", () => {
    expect(check("name,phone\nJosÃ©,4155550142").cautions).toEqual([
      { rowNumber: 2, reason: "This name looks garbled." }
    ]);
  });
});

describe("cells on several lines", () => {
  test("keep the line numbers true", () => {
    const result = check(
      lines(
        "name,notes,phone",
        'Ann,"One.\n\nSaid ""hi"", left",4155550142',
        "Bo,,12",
        "Cy,,4155550143"
      )
    );
    expect(result.contacts.map(({ rowNumber }) => rowNumber)).toEqual([2, 6]);
    expect(refusedLines(result)).toEqual([5]);
  });

  test("a number in a note is not a contact", () => {
    expect(
      contactsOf(
        lines("name,phone,notes", 'Ann,4155550142,"Ask for\nSam, 415 555 0199, reception"')
      )
    ).toEqual(["2 Ann 4155550142"]);
  });

  test.each([
    ["in names", lines("name,phone", '"Ann,4155550141', "Bo,4155550142", 'Cy",4155550143')],
    [
      "in notes",
      lines("name,phone,notes", 'Ann,4155550141,"soon', "Bo,4155550142,", 'Cy,4155550143,a 12"')
    ],
    ["in a single column", lines("phone", '"4155550141', "4155550142", '4155550143"')]
  ])("two stray quotes %s are named by line", (_, content) =>
    expect(contactsOf(content)).toMatch(/line 2 .* line 4/)
  );
});

describe("ragged rows", () => {
  test("short and long rows are read, and a shifted one is listed", () => {
    const result = check(
      lines(
        "name,phone,city",
        "Ann,4155550141",
        "Bo",
        "Cy,4155550143,Reno,x,",
        "Gil, Di,4155550144,Reno"
      )
    );
    expect(result).toMatchObject({ validCount: 2, emptyCount: 1 });
    expect(refusedLines(result)).toEqual([5]);
  });

  test("an ID pushed under the phone heading is not dialed", () => {
    const result = check(
      lines("name,id,phone,notes", "Ann,2025550100,4155550141,", "Gil, Di,2025550101,4155550144,")
    );
    expect(result.invalidRows).toEqual([
      { rowNumber: 3, reason: expect.stringMatching(/more cells/) }
    ]);
  });
});

test.each([
  ["", /empty/],
  [" \n,,\n", /empty/],
  ["name,phone\n", /empty below its header/],
  ["name,phone\nAnn,\n", /phone column is empty/],
  ["name,phone\nAnn,12\n", /no row has a number/],
  ["PK\x03\x04\x14\0", /workbook.*CSV/],
  [Buffer.from("d0cf11e0a1b11ae1", "hex"), /workbook.*CSV/],
  ["BEGIN:VCARD\nTEL:+14155550142", /vCard.*CSV/],
  [CLEAN.replace(/.+/g, '"$&"'), /packed into one cell/],
  ["%PDF-1.7", /PDF.*CSV/],
  [Buffer.from(CLEAN, "utf16le"), /save as CSV UTF-8/]
])("refusal %#: says what the file is", (content, message) =>
  expect(check(content).error).toMatch(message)
);

describe("limits", () => {
  test("5,000 rows pass, blank ones aside, and one more is refused", () => {
    expect(check(sampleCsv(5000).replaceAll("\n", "\n,\n")).validCount).toBe(5000);
    expect(check(sampleCsv(5001)).error).toMatch(/more than 5,000 rows/);
  });

  test("2 MB passes and one byte more is refused", () => {
    const padded = (size) => "name,phone,notes\nAnn,4155550142,".padEnd(size, "x");
    expect(check(padded(MB2)).validCount).toBe(1);
    expect(check(padded(MB2 + 1)).error).toMatch(/larger than 2 MB/);
  });

  test.each([",", '"', "\n", "\r", " ", ",\n", '""\n'])("2 MB of %j hides no contact", (filler) => {
    expect(check("name,phone\nAnn,4155550142\n".padEnd(MB2 - 2, filler)).validCount).toBe(1);
  });

  test.each([
    ["a,", /columns/],
    ['"a,', /unmatched quotes/],
    ["a\n", /rows/]
  ])("2 MB of %j is refused", (filler, message) => {
    expect(check("name,phone\n".padEnd(MB2, filler)).error).toMatch(message);
  });
});
