import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACE } from "@/constants/tokens";

/** The part of a page that scrolls. */
export function Body({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg }
});
