import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { SPACE } from "@/constants/tokens";
import { useColours } from "@/hooks/useColours";
import { Pile } from "./Pile";
import { Words } from "./Words";

interface WorkingProps {
  message: string;
}

export function Working({ message }: WorkingProps): ReactElement {
  const colours = useColours();
  return (
    <Pile style={styles.centred}>
      <ActivityIndicator aria-label={message} size="large" color={colours.accent} />
      <Words tone="inkSoft">{message}</Words>
    </Pile>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACE.xl }
});
