import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { MAIN_TARGET, SPACE } from "@/constants/tokens";
import { Row } from "../base/Row";

export function TopBar({ children }: PropsWithChildren): ReactElement {
  return <Row style={styles.bar}>{children}</Row>;
}

const styles = StyleSheet.create({
  bar: { minHeight: MAIN_TARGET, paddingHorizontal: SPACE.sm, columnGap: 0 }
});
