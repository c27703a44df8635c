import type { ReactElement } from "react";
import { DraftView } from "@/components/import/DraftView";
import { GoHome } from "@/components/shell/GoHome";
import { SubPage } from "@/components/shell/SubPage";
import { useAppSelector } from "@/hooks/useStore";

export default function ImportPreviewRoute(): ReactElement {
  const draft = useAppSelector((state) => state.draft);
  if (!draft) return <GoHome />;
  return (
    <SubPage title="Import preview" kind={draft.kind}>
      <DraftView {...draft} />
    </SubPage>
  );
}
