import { router } from "expo-router";
import type { ReactElement } from "react";
import { WordButton } from "../base/WordButton";

export function ChooseColumnsLink(): ReactElement {
  return <WordButton label="Choose other columns" onPress={() => router.navigate("/columns")} />;
}
