import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { CORNER, TARGET } from "@/constants/tokens";
import { coloured, useStyles } from "@/hooks/useStyles";
import { Icon, type IconName } from "./Icon";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps): ReactElement {
  const styles = useStyles(sheet);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={icon} tone="ink" size={24} />
    </Pressable>
  );
}

const sheet = coloured((colours) =>
  StyleSheet.create({
    button: {
      width: TARGET,
      height: TARGET,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: CORNER.pill
    },
    pressed: { backgroundColor: colours.track }
  })
);
