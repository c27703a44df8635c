import { router } from "expo-router";
import type { ReactElement } from "react";
import { IconButton } from "@/components/base/IconButton";
import { PrivacyLine } from "@/components/home/PrivacyLine";
import { QueueCard } from "@/components/home/QueueCard";
import { TodayLine } from "@/components/home/TodayLine";
import { Body } from "@/components/shell/Body";
import { Masthead } from "@/components/shell/Masthead";
import { Page } from "@/components/shell/Page";
import { SaveFailure } from "@/components/shell/SaveFailure";

export default function HomeRoute(): ReactElement {
  return (
    <Page>
      <Masthead>
        <IconButton icon="stats" label="Stats" onPress={() => router.navigate("/stats")} />
        <IconButton icon="settings" label="Settings" onPress={() => router.navigate("/settings")} />
      </Masthead>
      <SaveFailure />
      <Body>
        <TodayLine />
        <QueueCard kind="call" />
        <QueueCard kind="text" />
        <PrivacyLine />
      </Body>
    </Page>
  );
}
