import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/constants/tokens";
import { useAppSelector } from "@/hooks/useStore";
import { selectTemplateBody } from "@/store/selectors";
import type { ListRow } from "@/types/model";
import { Pile } from "../base/Pile";
import { EditTemplate } from "../template/EditTemplate";
import { MessagePreview } from "../template/MessagePreview";

interface CardMessageProps {
  row: ListRow;
}

export function CardMessage({ row }: CardMessageProps): ReactElement {
  const body = useAppSelector(selectTemplateBody);
  return (
    <Pile gap="xs" style={styles.snug}>
      <MessagePreview body={body} to={row} />
      <EditTemplate />
    </Pile>
  );
}

const styles = StyleSheet.create({
  snug: { marginTop: SPACE.xs, marginBottom: -SPACE.md }
});
