import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { BORDER, CORNER, FONT, MAX_TEXT_SCALE, SPACE, TARGET } from "@/constants/tokens";
import { useColours } from "@/hooks/useColours";
import { coloured, useStyles } from "@/hooks/useStyles";

interface FieldProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({ label, invalid, ...input }: FieldProps): ReactElement {
  const colours = useColours();
  const styles = useStyles(sheet);
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colours.inkSoft}
      cursorColor={colours.accent}
      style={[styles.field, input.multiline && styles.multiline, invalid && styles.invalid]}
      {...input}
    />
  );
}

const sheet = coloured((colours) =>
  StyleSheet.create({
    field: {
      color: colours.ink,
      fontFamily: FONT.regular,
      fontSize: 17,
      minHeight: TARGET,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
      borderRadius: CORNER.md,
      borderWidth: BORDER,
      borderColor: colours.outline
    },
    multiline: { height: 152, lineHeight: 26, textAlignVertical: "top" },
    invalid: { borderColor: colours.danger }
  })
);
