import { AccessibilityInfo } from "react-native";

/** Speaks through the phone's screen reader. A browser needs a live region instead. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Reports the setting now and on each change. Returns the function that stops listening. */
export function watchReduceMotion(listener: (reduced: boolean) => void): () => void {
  void AccessibilityInfo.isReduceMotionEnabled().then(listener);
  const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", listener);
  return () => subscription.remove();
}
