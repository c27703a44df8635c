import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { SPACE } from "@/constants/tokens";

interface PileProps extends ViewProps {
  gap?: keyof typeof SPACE;
}

/** A column with even gaps. */
export function Pile({ gap = "md", style, ...view }: PileProps): ReactElement {
  return <View style={[{ gap: SPACE[gap] }, style]} {...view} />;
}
