import { couldBeName, mostly } from "./cellKinds";
import { isPhoneRole, type NameRole } from "./headings";
import type { Column } from "./sheet";

export function columnWith(columns: Column[], role: NameRole): Column | undefined {
  return columns.find((column) => column.role === role && column.samples.length > 0);
}

function isOneWord({ samples }: Column): boolean {
  return mostly(samples, (cell) => !cell.includes(" "));
}

function present(...columns: (Column | undefined)[]): Column[] {
  return columns.filter((column) => column !== undefined);
}

function halves(columns: Column[]): Column[] {
  const bare = columnWith(columns, "bareName");
  const first = columnWith(columns, "firstName");
  const last = columnWith(columns, "lastName");
  return first ? present(first, last ?? bare) : present(bare, last);
}

/** The column headed "name", else a full name, else first and last. */
export function headedNameColumns(columns: Column[]): Column[] {
  const whole = columns.find(({ key }) => key === "name") ?? columnWith(columns, "fullName");
  if (whole) return [whole];
  const parts = halves(columns);
  if (parts.length > 0) return parts;
  return present(
    columns.find(({ role, samples }) => role === "person" && mostly(samples, couldBeName))
  );
}

function byContent(columns: Column[]): Column[] {
  // Where the headings are in a language that we know, an unknown one is not a name.
  if (columns.some(({ role }) => isPhoneRole(role))) return [];
  const [first, next] = columns.filter(
    ({ role, samples }) => role === "unknown" && mostly(samples, couldBeName)
  );
  const paired = first && next?.index === first.index + 1 && isOneWord(first) && isOneWord(next);
  return paired ? [first, next] : present(first);
}

/** The same with guesses added, for an offer that the rep sees before taking it. */
export function likelyNameColumns(columns: Column[]): Column[] {
  const headed = headedNameColumns(columns.filter(({ samples }) => samples.length > 0));
  const [only] = headed;
  // "Name" beside "Vorname" or "Surname" is half a name.
  const parts = halves(columns);
  const differ = parts[0]?.samples[0] !== parts[1]?.samples[0];
  if (only?.key === "name" && isOneWord(only) && parts.includes(only) && differ) return parts;
  if (only) return headed;
  const company = columnWith(columns, "company");
  return company ? [company] : byContent(columns);
}
