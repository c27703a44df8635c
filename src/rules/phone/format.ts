import type { Phone, QueueKind } from "@/types/model";

export function digitsOf(text: string): string {
  return text.replace(/\D+/g, "");
}

export function withoutPlus(phoneKey: string): string {
  return phoneKey[0] === "+" ? phoneKey.slice(1) : phoneKey;
}

export function shownNumber({ phoneRaw, extension }: Phone): string {
  return extension ? `${phoneRaw} ext. ${extension}` : phoneRaw;
}

/** What follows "tel:", or a text's recipient. A comma makes the dialer pause. */
export function dialString({ phoneKey, extension }: Phone, kind: QueueKind): string {
  return kind === "call" && extension ? `${phoneKey},${extension}` : phoneKey;
}
