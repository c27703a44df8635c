import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/constants/tokens";
import { shownNumber } from "@/rules/phone/format";
import type { ListRow, Phone } from "@/types/model";
import { Hint } from "./Hint";
import { Row } from "./Row";
import { Words } from "./Words";

interface ContactLineProps {
  row: Phone & Pick<ListRow, "name">;
}

export function ContactLine({ row }: ContactLineProps): ReactElement {
  return (
    <Row spread accessible style={styles.line}>
      <Words numberOfLines={1} tone={row.name ? "ink" : "inkSoft"}>
        {row.name || "No name"}
      </Words>
      <Hint>{shownNumber(row)}</Hint>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: SPACE.xs }
});
