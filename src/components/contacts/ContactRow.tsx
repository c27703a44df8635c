import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/constants/tokens";
import { coloured, useStyles } from "@/hooks/useStyles";
import { isHandled } from "@/rules/marks";
import { shownNumber } from "@/rules/phone/format";
import type { Contact } from "@/types/model";
import { ContactName } from "../base/ContactName";
import { GuardedPress } from "../base/GuardedPress";
import { Hint } from "../base/Hint";
import { Row } from "../base/Row";
import { stateLabel } from "./stateLabel";

interface ContactRowProps {
  contact: Contact;
  current: boolean;
  onPress: () => void;
}

export function ContactRow({ contact, current, onPress }: ContactRowProps): ReactElement {
  const styles = useStyles(sheet);
  const tone = contact.state === "skippedManual" ? "caution" : "inkSoft";
  return (
    <GuardedPress
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Row>
        <ContactName name={contact.name} fill numberOfLines={1} strong={current} />
        <Hint>Row {contact.rowNumber}</Hint>
      </Row>
      <Row spread>
        <Hint>{shownNumber(contact)}</Hint>
        <Hint strong={current || isHandled(contact.state)} tone={current ? "accent" : tone}>
          {current ? "Current" : stateLabel(contact)}
        </Hint>
      </Row>
    </GuardedPress>
  );
}

const sheet = coloured((colours) =>
  StyleSheet.create({
    row: { paddingVertical: SPACE.sm, borderBottomWidth: 1, borderBottomColor: colours.track },
    pressed: { opacity: 0.55 }
  })
);
