import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { holdBrowserExits } from "@/services/browserExits";

interface LeaveGuard {
  asking: boolean;
  stay: () => void;
  leave: () => void;
}

/** Holds up any way of leaving the screen, the system's back gesture included. */
export function useLeaveGuard(active: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setHeld(data.action));
  useEffect(
    () => (active ? holdBrowserExits(() => navigation.goBack()) : undefined),
    [active, navigation]
  );
  return {
    asking: held !== null,
    stay: () => setHeld(null),
    leave: (): void => {
      setHeld(null);
      if (held) navigation.dispatch(held);
    }
  };
}
