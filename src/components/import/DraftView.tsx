import { type ReactElement, useEffect } from "react";
import { useAppDispatch } from "@/hooks/useStore";
import { draftDiscarded, type ImportDraft } from "@/store/slices/draft";
import { Working } from "../base/Working";
import { Body } from "../shell/Body";
import { Trouble } from "../shell/Trouble";
import { FileTitle } from "./FileTitle";
import { ListPreview } from "./ListPreview";
import { MissingPhoneColumn } from "./MissingPhoneColumn";
import { PickAgainDock } from "./PickAgainDock";

export function DraftView({ kind, preview, cautions }: ImportDraft): ReactElement {
  const dispatch = useAppDispatch();
  // The draft holds every column of the file, so it goes when the screen does.
  useEffect(() => (): void => void dispatch(draftDiscarded()), [dispatch]);

  if (!preview) return <Working message="Reading your file…" />;
  if (preview.stage === "listed")
    return <ListPreview kind={kind} preview={preview} cautions={cautions} />;
  if (preview.stage === "needsColumns") return <MissingPhoneColumn kind={kind} preview={preview} />;
  return (
    <>
      <Body>
        <FileTitle />
        <Trouble title="This file can't be imported" message={preview.message} />
      </Body>
      <PickAgainDock kind={kind} />
    </>
  );
}
