import { checkBytes } from "../../scripts/lib/checkBytes";

export function check(content, options = {}) {
  return checkBytes(Buffer.from(content), {
    kind: "call",
    region: "US",
    suggested: false,
    ...options
  });
}

/** Each contact as "line name number", or the refusal. */
export function contactsOf(content, options = {}) {
  const { error, contacts } = check(content, options);
  return error ?? contacts.map(({ rowNumber, name, dial }) => `${rowNumber} ${name} ${dial}`);
}

export const lines = (...rows) => rows.join("\n");

export const refusedLines = (result) => result.invalidRows.map(({ rowNumber }) => rowNumber);
