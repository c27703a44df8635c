import type { ReactElement } from "react";
import { useGoBack } from "@/hooks/useGoBack";
import { BigButton } from "../base/BigButton";

export function CancelButton(): ReactElement {
  const goBack = useGoBack();
  return <BigButton look="outlined" label="Cancel" onPress={goBack} />;
}
