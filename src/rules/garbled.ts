import { isPlainAscii } from "./text";

const GARBLED = new RegExp(
  [
    // Characters that were lost, or that no text holds.
    "[\\ufffd\\x80-\\x9f]|\\?\\?|[a-z]\\?[a-z]",
    // UTF-8 read a byte at a time: "Ã©".
    "[Â-ÅÐÑâ][\\xa1-\\xbf€‚ƒ„…†‡ˆ‰Š‹ŒŽ˜™š›œžŸ]",
    // Another alphabet read as Western letters: "Èâàí".
    "[\\xa1-\\xff]{4}",
    // A symbol or a capital where an accented letter was: "Tom‡s", "JosŽ", "Micha³".
    "[ƒ†‡ˆ‰˜¤¦¨¬¯¸]|[a-z][ŽŸŠŒ‚³¹¿¼¾±¶]|[£¥][a-z]"
  ].join("|")
);

export function looksGarbled(name: string): boolean {
  return (name.includes("?") || !isPlainAscii(name)) && GARBLED.test(name);
}
