import type { ReactElement } from "react";
import { useAppSelector } from "@/hooks/useStore";
import { Subhead } from "../base/Subhead";

export function FileTitle(): ReactElement {
  const fileName = useAppSelector((state) => state.draft?.fileName);
  return (
    <Subhead size="title" numberOfLines={2}>
      {fileName}
    </Subhead>
  );
}
