import { useEffect, useState } from "react";
import { watchReduceMotion } from "@/services/accessibility";

/** How screens and dialogs appear, given the system's Reduce Motion setting. */
export function useEntrance(): "fade" | "none" {
  const [reduced, setReduced] = useState(true);
  useEffect(() => watchReduceMotion(setReduced), []);
  return reduced ? "none" : "fade";
}
