import { STATS_DAYS } from "@/constants/limits";
import { QUEUE_WORDS } from "@/constants/queueWords";
import { type DailyStat, QUEUE_KINDS, type QueueKind } from "@/types/model";
import { daysBefore } from "./days";
import { counted } from "./text";

export const STAT_FIELD = { call: "calls", text: "texts" } as const;

export function statFor(stats: DailyStat[], date: string): DailyStat {
  return stats.find((stat) => stat.date === date) ?? { date, calls: 0, texts: 0 };
}

export function addToDay(
  stats: DailyStat[],
  date: string,
  kind: QueueKind,
  change: 1 | -1
): DailyStat[] {
  const stat = statFor(stats, date);
  const field = STAT_FIELD[kind];
  const changed = { ...stat, [field]: Math.max(0, stat[field] + change) };
  return [...stats.filter((other) => other.date !== date), changed];
}

/** Today first, with zeros for days without activity. */
export function recentDays(stats: DailyStat[], today: string): DailyStat[] {
  return Array.from({ length: STATS_DAYS }, (_, back) => statFor(stats, daysBefore(today, back)));
}

/** Days that seem to lie ahead stay: the clock may have been set back. */
export function withoutOldDays(stats: DailyStat[], today: string): DailyStat[] {
  const oldest = daysBefore(today, STATS_DAYS - 1);
  return stats.filter((stat) => stat.date >= oldest);
}

/** "11 calls started · 4 texts opened". */
export function describeDay(stat: DailyStat): string {
  return QUEUE_KINDS.map(
    (kind) => `${counted(stat[STAT_FIELD[kind]], kind)} ${QUEUE_WORDS[kind].verb}`
  ).join(" · ");
}
