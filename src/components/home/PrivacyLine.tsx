import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Hint } from "../base/Hint";
import { Icon } from "../base/Icon";
import { Row } from "../base/Row";

export function PrivacyLine(): ReactElement {
  return (
    <Row style={styles.foot}>
      <Icon name="lock" tone="inkSoft" size={18} />
      <Hint>Your lists stay on this device.</Hint>
    </Row>
  );
}

const styles = StyleSheet.create({
  foot: { marginTop: "auto", justifyContent: "center" }
});
