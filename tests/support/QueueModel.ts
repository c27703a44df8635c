/** What a queue should hold, worked out without any of the app's code. */
export class QueueModel {
  constructor(size) {
    this.states = Array(size).fill("pending");
    this.restart();
  }

  get finished() {
    return !this.states.includes("pending");
  }

  restart(...revived) {
    this.states = this.states.map((state) => (revived.includes(state) ? "pending" : state));
    this.cursor = this.finished ? this.states.length : this.states.indexOf("pending");
    this.attempt = null;
    this.trail = [];
  }

  settle(state) {
    if (this.finished) return;
    this.states[this.cursor] = state;
    this.trail.push(this.cursor);
    this.attempt = null;
    if (this.finished) this.cursor = this.states.length;
    else
      while (this.states[this.cursor] !== "pending")
        this.cursor = (this.cursor + 1) % this.states.length;
  }

  revive(index, jump) {
    if ((jump || this.finished) && index !== this.cursor) {
      this.cursor = index;
      this.attempt = null;
    }
    this.states[index] = "pending";
    this.trail = this.trail.filter((row) => row !== index);
  }
}

/** Judges an attempt from its whole log of events, where the app judges one event at a time. */
export function showsReturn(log) {
  const openedAt = log.find(({ type }) => type === "opened")?.at ?? Infinity;
  const trips = [];
  for (const { type, at } of log) {
    const last = trips.at(-1);
    const away = last && last.back === undefined;
    if (type === "cancelled") return false;
    if (type === "sent" || type === "unknown") return true;
    if (type === "active" && away) last.back = at;
    if (type === "inactive" || type === "background") {
      if (!away) trips.push({ left: at, deep: last?.deep });
      trips.at(-1).deep ||= type === "background";
    }
  }
  const lapsed = trips.some(
    (trip, index) => index > 0 && !trips[index - 1].deep && trip.left - trips[index - 1].back > 2000
  );
  const last = trips.at(-1);
  if (lapsed || openedAt === Infinity || last?.back === undefined) return false;
  return last.deep || last.back - Math.max(last.left, openedAt) >= 5000;
}
