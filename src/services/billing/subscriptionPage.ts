import Constants from "expo-constants";
import { openURL } from "expo-linking";
import { Platform } from "react-native";

const APP_STORE = "https://apps.apple.com/account/subscriptions";
const PLAY_STORE = "https://play.google.com/store/account/subscriptions";

function playStorePage(productId: string | null): string {
  const app = Constants.expoConfig?.android?.package;
  return productId && app
    ? `${PLAY_STORE}?sku=${encodeURIComponent(productId)}&package=${app}`
    : PLAY_STORE;
}

/** Rejects in a browser, which has no store. */
export async function openSubscriptionPage(productId: string | null): Promise<void> {
  if (Platform.OS === "web") throw new Error("No store");
  await openURL(Platform.OS === "ios" ? APP_STORE : playStorePage(productId));
}
