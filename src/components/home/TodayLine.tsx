import type { ReactElement } from "react";
import { useAppSelector } from "@/hooks/useStore";
import { describeDay, statFor } from "@/rules/stats";
import { Hint } from "../base/Hint";

export function TodayLine(): ReactElement {
  const counts = useAppSelector(({ stats, runtime }) => describeDay(statFor(stats, runtime.today)));
  return <Hint>Today: {counts}</Hint>;
}
