import type { ReactElement } from "react";
import { View } from "react-native";
import { ACCESS_WORDS } from "@/constants/accessWords";
import { useAppSelector } from "@/hooks/useStore";
import { useStoreRequest } from "@/hooks/useStoreRequest";
import { selectAccess } from "@/store/selectors";
import { manageSubscription, restorePurchases } from "@/store/thunks/purchases";
import { Card } from "../base/Card";
import { Hint } from "../base/Hint";
import { Pile } from "../base/Pile";
import { Subhead } from "../base/Subhead";
import { WordButton } from "../base/WordButton";
import { Words } from "../base/Words";
import { StoreNotice } from "../billing/StoreNotice";

export function SubscriptionSection(): ReactElement {
  const access = useAppSelector(selectAccess);
  const cache = useAppSelector((state) => state.entitlement);
  const { busy, outcome, send } = useStoreRequest();
  const paidUntil = cache?.active && cache.expiresAt && new Date(cache.expiresAt);
  return (
    <Pile gap="xs">
      <Subhead>Subscription</Subhead>
      <Card>
        <Words size="title">{ACCESS_WORDS[access]}</Words>
        {paidUntil ? (
          <Hint>Paid until {paidUntil.toLocaleDateString(undefined, { dateStyle: "long" })}</Hint>
        ) : null}
        {!cache && <Hint>If you have a subscription, restore it below.</Hint>}
      </Card>
      <View>
        <WordButton
          label="Manage subscription"
          disabled={busy}
          onPress={() => send(manageSubscription())}
        />
        <WordButton
          label="Restore purchases"
          disabled={busy}
          onPress={() => send(restorePurchases())}
        />
        <StoreNotice outcome={outcome} />
      </View>
    </Pile>
  );
}
