import { useEffect, useRef } from "react";
import { announce } from "@/services/accessibility";

/** Has the screen reader speak a message whenever it changes. */
export function useAnnounceChange(message: string): void {
  const spoken = useRef(message);
  useEffect(() => {
    if (message !== spoken.current && message !== "") announce(message);
    spoken.current = message;
  }, [message]);
}
