import { router } from "expo-router";
import type { ReactElement } from "react";
import { useAppDispatch } from "@/hooks/useStore";
import { grouped } from "@/rules/text";
import { skippedRevisited } from "@/store/events";
import { BigButton } from "../base/BigButton";
import { Dock } from "../shell/Dock";
import type { QueueProps } from "./QueueProps";
import { UndoLine } from "./UndoLine";

export function FinishedDock(list: QueueProps): ReactElement {
  const dispatch = useAppDispatch();
  const skipped = list.queue.tally.skippedManual;
  return (
    <Dock above={<UndoLine {...list} />}>
      {skipped > 0 ? (
        <BigButton
          label={`Go through ${grouped(skipped)} skipped`}
          onPress={() => dispatch(skippedRevisited({ kind: list.kind }))}
        />
      ) : (
        <BigButton look="outlined" label="Go to Home" onPress={() => router.dismissTo("/")} />
      )}
    </Dock>
  );
}
