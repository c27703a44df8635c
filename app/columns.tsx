import { type ReactElement, useState } from "react";
import { ColumnChooser } from "@/components/import/ColumnChooser";
import { GoHome } from "@/components/shell/GoHome";
import { SubPage } from "@/components/shell/SubPage";
import { useAppSelector } from "@/hooks/useStore";

export default function ColumnsRoute(): ReactElement {
  // As it was on arrival: the preview is already being rebuilt while this screen closes.
  const [draft] = useState(useAppSelector((state) => state.draft));
  if (!draft?.preview || draft.preview.stage === "refused") return <GoHome />;
  return (
    <SubPage title="Choose columns" kind={draft.kind}>
      <ColumnChooser preview={draft.preview} />
    </SubPage>
  );
}
