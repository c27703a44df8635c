import { useLocalSearchParams } from "expo-router";
import { QUEUE_KINDS, type QueueKind } from "@/types/model";

/** Undefined when a link names a queue that does not exist. */
export function useKindParam(): QueueKind | undefined {
  const { kind } = useLocalSearchParams();
  return QUEUE_KINDS.find((known) => known === kind);
}
