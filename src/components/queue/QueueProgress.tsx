import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { positionLabel, progressOf, remainingLabel } from "@/rules/queue";
import { counted, grouped } from "@/rules/text";
import { Hint } from "../base/Hint";
import { Pile } from "../base/Pile";
import { ProgressBar } from "../base/ProgressBar";
import { Row } from "../base/Row";
import { Words } from "../base/Words";
import type { QueueProps } from "./QueueProps";

export function QueueProgress({ queue }: Pick<QueueProps, "queue">): ReactElement {
  const { skippedManual, skippedEmpty, skippedDuplicate } = queue.tally;
  const counts = [
    remainingLabel(queue),
    skippedManual > 0
      ? `${grouped(skippedManual)} skipped · ${grouped(skippedEmpty)} empty`
      : `${counted(skippedEmpty, "empty row")} skipped`,
    counted(skippedDuplicate, "duplicate")
  ];
  return (
    <Pile gap="xs">
      <Row>
        <Words size="title">{positionLabel(queue)}</Words>
        <Hint fill numberOfLines={1} style={styles.file}>
          {queue.fileName}
        </Hint>
      </Row>
      <ProgressBar {...progressOf(queue)} />
      <Hint>{counts.join(" · ")}</Hint>
    </Pile>
  );
}

const styles = StyleSheet.create({
  file: { textAlign: "right" }
});
