import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useGoBack } from "@/hooks/useGoBack";
import { usePlans } from "@/hooks/usePlans";
import { useAppSelector } from "@/hooks/useStore";
import { useStoreRequest } from "@/hooks/useStoreRequest";
import type { Plan } from "@/services/billing/BillingService";
import { selectAccess } from "@/store/selectors";
import { restorePurchases, subscribe } from "@/store/thunks/purchases";
import { BigButton } from "../base/BigButton";
import { Pile } from "../base/Pile";
import { Subhead } from "../base/Subhead";
import { WordButton } from "../base/WordButton";
import { Words } from "../base/Words";
import { Working } from "../base/Working";
import { Body } from "../shell/Body";
import { Dock } from "../shell/Dock";
import { LegalLinks } from "./LegalLinks";
import { PlanOptions } from "./PlanOptions";
import { StoreNotice } from "./StoreNotice";

export function PaywallView(): ReactElement {
  const { listing, reload } = usePlans();
  const { busy, outcome, send } = useStoreRequest(useGoBack());
  const subscribed = useAppSelector(selectAccess) === "open";
  const [picked, setPicked] = useState<Plan>();
  const plans = Array.isArray(listing) ? listing : [];
  const plan = picked ?? plans[0];

  return (
    <>
      <Body>
        <Pile gap="xs">
          <Subhead size="title">One tap for every contact</Subhead>
          <Words tone="inkSoft">A subscription unlocks calling and texting from your queues.</Words>
        </Pile>
        {listing === "loading" && <Working message="Asking the store for its prices…" />}
        {listing === "unavailable" && <StoreNotice outcome={listing} />}
        {listing === "unreachable" && (
          <StoreNotice outcome={listing} action={<WordButton label="Retry" onPress={reload} />} />
        )}
        {plan && <PlanOptions plans={plans} chosen={plan} onChoose={setPicked} />}
        <View>
          <WordButton
            label="Restore purchases"
            disabled={busy || listing === "unavailable"}
            onPress={() => send(restorePurchases())}
          />
          <LegalLinks />
        </View>
      </Body>
      <Dock above={<StoreNotice outcome={subscribed ? "subscribed" : outcome} />}>
        <BigButton
          label="Subscribe"
          busy={busy}
          disabled={!plan || subscribed}
          onPress={() => plan && send(subscribe(plan.productId))}
        />
      </Dock>
    </>
  );
}
