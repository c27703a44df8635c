import { cautionsFor } from "@/rules/cautions";
import { describeChoice } from "@/rules/import/choice";
import { validRows, whyUnusable } from "@/rules/import/contacts";
import { type Preview, previewFile, previewWith } from "@/rules/import/preview";
import { NO_PHONE_COLUMN } from "@/rules/import/refusal";
import { dialString } from "@/rules/phone/format";
import type { Region } from "@/rules/phone/regions";
import type { ImportReport, QueueKind, RowNote } from "@/types/model";

export interface CheckOptions {
  kind: QueueKind;
  region: Region;
  /** Take the columns that the app offers, as "Use these columns" does. */
  suggested: boolean;
}

export interface CheckResult extends Partial<ImportReport> {
  error?: string;
  contacts?: { rowNumber: number; name: string; dial: string }[];
  cautions?: RowNote[];
  columns?: { phones: string; names: string };
}

function previewBytes(
  bytes: Uint8Array | null,
  { kind, region, suggested }: CheckOptions
): Preview {
  const preview = previewFile(bytes, kind, region);
  if (!suggested || preview.stage === "refused" || !preview.offer) return preview;
  return previewWith(preview.sheet, preview.offer.choice, kind);
}

/** What the import preview would show, as plain data. */
export function checkBytes(bytes: Uint8Array | null, options: CheckOptions): CheckResult {
  const preview = previewBytes(bytes, options);
  if (preview.stage === "refused") return { error: preview.message };
  if (preview.stage === "needsColumns") return { error: NO_PHONE_COLUMN };

  const rows = validRows(preview.list);
  return {
    error: whyUnusable(preview.list.report) ?? undefined,
    ...preview.list.report,
    contacts: rows.map((row) => ({
      rowNumber: row.rowNumber,
      name: row.name,
      dial: dialString(row, options.kind)
    })),
    cautions: cautionsFor(rows, options.region),
    columns: describeChoice(preview.sheet, preview.choice)
  };
}
