import type { Phone, QueueKind } from "@/types/model";

// A loop, because on Hermes replace() with a pattern takes three times as long.
export function digitsOf(text: string): string {
  let digits = "";
  for (let index = 0; index < text.length; index += 1) {
    const character = text[index] ?? "";
    if (character >= "0" && character <= "9") digits += character;
  }
  return digits;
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
