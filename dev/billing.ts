// The store module of `npm start` and the demo: a FakeBilling that outlives a reload, as a real
// store account does, with its switches in the developer menu and on the console.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { DevSettings, Platform } from "react-native";
import type { Entitlement } from "@/types/model";
import { FakeBilling, UNSUBSCRIBED } from "./FakeBilling";

type Switches = Partial<Pick<FakeBilling, "entitlement" | "failure" | "delayMs">>;

const ACCOUNT_KEY = "FakeBilling";

const MENU: Record<string, Switches> = {
  working: { failure: null, delayMs: 0 },
  slow: { delayMs: 15_000 },
  unreachable: { failure: "unreachable" },
  refuses: { failure: "refused" },
  "buyer cancels": { failure: "cancelled" },
  "end the subscription": { entitlement: UNSUBSCRIBED }
};

class LastingFakeBilling extends FakeBilling {
  private readonly loaded = AsyncStorage.getItem(ACCOUNT_KEY).then((text) => {
    Object.assign(this, JSON.parse(text ?? "{}"));
  });

  async set(switches: Switches): Promise<void> {
    await this.loaded;
    const { entitlement, failure, delayMs } = Object.assign(this, switches);
    await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify({ entitlement, failure, delayMs }));
  }

  override async purchase(productId: string): Promise<Entitlement> {
    const entitlement = await super.purchase(productId);
    await this.set({ entitlement });
    return entitlement;
  }

  protected override async connect(): Promise<void> {
    await this.loaded;
    await super.connect();
  }
}

export const billing = new LastingFakeBilling();

Object.assign(globalThis, { fakeBilling: billing });
if (Platform.OS !== "web") {
  for (const [title, switches] of Object.entries(MENU)) {
    DevSettings.addMenuItem(
      `FakeBilling: ${title}`,
      () => void billing.set(switches).then(() => DevSettings.reload())
    );
  }
}
