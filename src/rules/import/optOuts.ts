import type { Phone, QueueKind } from "@/types/model";
import { identifierFor } from "../phone/identify";
import { isPhone, type PhoneReading } from "../phone/readPhone";
import { isPhoneRole } from "./headings";
import { optOutReader } from "./optOutMarks";
import { phoneSource } from "./phoneSources";
import type { Sheet } from "./sheet";

/**
 * For each row, why it must stay out: its own mark, or a number that it shares with a marked row.
 * `dialed` holds the number that each row would be reached on.
 */
export function optOutReasons(
  sheet: Sheet,
  dialed: PhoneReading[],
  kind: QueueKind
): (string | undefined)[] {
  const marks = sheet.rows.map(optOutReader(sheet, kind));
  if (!marks.some(Boolean)) return marks;

  // A mark covers all of a person's own lines. Another row is that person if it would dial one of
  // them or has the same mobile. Colleagues who merely list the same office line are not.
  const own = sheet.columns
    .filter(({ role }) => isPhoneRole(role) && role !== "switchboard")
    .map((column) => phoneSource(sheet, column));
  const mobiles = own.filter(({ role }) => role === "mobile");
  const numbers = sheet.rows.map((row, index): Phone[] => {
    const others = marks[index]
      ? own.flatMap((source) => source.readAll(row))
      : mobiles.map((source) => source.read(row));
    return [dialed[index] ?? null, ...others].filter(isPhone);
  });

  const identify = identifierFor(numbers.flat(), sheet.region);
  const mainLine = (phone: Phone): string =>
    identify(phone.extension ? { ...phone, extension: "" } : phone);
  const barred = new Map<string, string>();
  sheet.rows.forEach(({ line }, index) => {
    const mark = marks[index];
    if (!mark) return;
    const reason = `Same number as row ${line}, which is m${mark.slice(1)}.`;
    numbers[index]?.forEach((phone) =>
      barred.set(kind === "text" ? mainLine(phone) : identify(phone), reason)
    );
  });

  const reasonFor = (phone: Phone): string | undefined =>
    barred.get(mainLine(phone)) ?? (phone.extension ? barred.get(identify(phone)) : undefined);
  return marks.map((mark, index) =>
    mark ? `${mark}.` : numbers[index]?.map(reasonFor).find(Boolean)
  );
}
