const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];

export const DAY_MS = 24 * 60 * 60 * 1000;

// A day's name is reckoned in UTC, where every day is 24 hours long.
function utcDay(time: number): string {
  return new Date(time).toISOString().slice(0, 10);
}

/** The local calendar day of a moment, as "YYYY-MM-DD". */
export function localDay(time: number): string {
  const local = new Date(time);
  return utcDay(Date.UTC(local.getFullYear(), local.getMonth(), local.getDate()));
}

export function daysBefore(day: string, count: number): string {
  return utcDay(Date.parse(day) - count * DAY_MS);
}

export function dayLabel(day: string, today: string): string {
  const date = new Date(day);
  return day === today ? "Today" : `${WEEKDAYS[date.getUTCDay()]} ${date.getUTCDate()}`;
}
