import { router } from "expo-router";
import type { ReactElement } from "react";
import { WordButton } from "../base/WordButton";

export function EditTemplate(): ReactElement {
  return (
    <WordButton icon="edit" label="Edit template" onPress={() => router.navigate("/template")} />
  );
}
