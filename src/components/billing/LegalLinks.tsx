import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { LEGAL_PAGES } from "@/constants/legal";
import { SPACE } from "@/constants/tokens";
import { Row } from "../base/Row";
import { WordButton } from "../base/WordButton";

export function LegalLinks(): ReactElement {
  return (
    <Row style={styles.links}>
      {Array.from(LEGAL_PAGES, ([page, { title }]) => (
        <WordButton
          key={page}
          role="link"
          size="small"
          label={title}
          onPress={() => router.navigate(`/legal/${page}`)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: "wrap", columnGap: SPACE.lg }
});
