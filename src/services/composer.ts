import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import { Platform } from "react-native";
import type { OpenOutcome } from "@/types/device";
import { openLink } from "./links";

export async function openComposer(number: string, body: string): Promise<OpenOutcome> {
  if (await isAvailableAsync()) return (await sendSMSAsync([number], body)).result;
  return openLink(
    `sms:${number}${Platform.OS === "ios" ? "&" : "?"}body=${encodeURIComponent(body)}`
  );
}
