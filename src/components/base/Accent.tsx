import type { PropsWithChildren, ReactElement } from "react";
import { useColorScheme } from "react-native";
import { COLOURS } from "@/constants/tokens";
import { ColoursContext } from "@/hooks/useColours";
import type { QueueKind } from "@/types/model";

interface AccentProps extends PropsWithChildren {
  kind: QueueKind;
}

/** Gives everything inside it the colours of one queue. */
export function Accent({ kind, children }: AccentProps): ReactElement {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  return <ColoursContext value={COLOURS[scheme][kind]}>{children}</ColoursContext>;
}
