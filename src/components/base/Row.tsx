import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE } from "@/constants/tokens";

interface RowProps extends ViewProps {
  /** Pushes the children apart, and onto a second line when they do not fit. */
  spread?: boolean;
}

export function Row({ spread, style, ...view }: RowProps): ReactElement {
  return <View style={[styles.row, spread && styles.spread, style]} {...view} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", columnGap: SPACE.sm },
  spread: { justifyContent: "space-between", flexWrap: "wrap" }
});
