import { AppState } from "react-native";
import type { Presence } from "@/types/device";

/** Returns the function that stops listening. */
export function watchPresence(listener: (presence: Presence) => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active" || state === "inactive" || state === "background") listener(state);
  });
  return () => subscription.remove();
}
