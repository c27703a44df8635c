import type { ReactElement } from "react";
import { useAppDispatch } from "@/hooks/useStore";
import { stateAt } from "@/rules/marks";
import { nameOrNumber } from "@/rules/names";
import { lastHandled } from "@/rules/queue";
import { stepUndone } from "@/store/events";
import { Hint } from "../base/Hint";
import { Row } from "../base/Row";
import { WordButton } from "../base/WordButton";
import type { QueueProps } from "./QueueProps";

export function UndoLine({ kind, queue, rows }: QueueProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const index = lastHandled(queue) ?? -1;
  const row = rows[index];
  if (!row) return null;
  return (
    <Row>
      <Hint fill numberOfLines={1}>
        {stateAt(queue.marks, index) === "done" ? "Marked done" : "Skipped"}: {nameOrNumber(row)}
      </Hint>
      <WordButton icon="undo" label="Undo" onPress={() => dispatch(stepUndone({ kind }))} />
    </Row>
  );
}
