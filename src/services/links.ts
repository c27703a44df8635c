import { openURL } from "expo-linking";

export async function openLink(url: string): Promise<"opened"> {
  // For tel: links the iOS simulator resolves to false where a device rejects.
  const accepted: unknown = await openURL(url);
  if (accepted === false) throw new Error("Not opened");
  return "opened";
}
