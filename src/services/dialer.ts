import type { OpenOutcome } from "@/types/device";
import { openLink } from "./links";

export function openDialer(number: string): Promise<OpenOutcome> {
  return openLink(`tel:${number}`);
}
