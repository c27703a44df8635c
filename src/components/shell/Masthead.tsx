import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/constants/tokens";
import { Words } from "../base/Words";
import { TopBar } from "./TopBar";

export function Masthead({ children }: PropsWithChildren): ReactElement {
  return (
    <TopBar>
      <Words fill size="title" role="heading" aria-level={1} style={styles.name}>
        Dialstep
      </Words>
      {children}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  name: { marginLeft: SPACE.lg - SPACE.sm }
});
