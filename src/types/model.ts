export const QUEUE_KINDS = ["call", "text"] as const;

export type QueueKind = (typeof QUEUE_KINDS)[number];

export type ContactState =
  "pending" | "done" | "skippedEmpty" | "skippedDuplicate" | "skippedManual";

export type ListStatus = "empty" | "ready" | "active" | "awaitingReturn" | "finished";

export interface Phone {
  /** The number as the file spelled it, without labels, a second number or the extension. */
  phoneRaw: string;
  /** Digits only, with a leading "+" kept. */
  phoneKey: string;
  /** Digits only, or "". */
  extension: string;
}

/** The part of a contact that never changes after import. */
export interface ListRow extends Phone {
  /** The line of the source file on which the row starts. */
  rowNumber: number;
  name: string;
  /** From the file's first-name column, or "". */
  firstName: string;
  /** The rowNumber of the row that this one repeats. */
  duplicateOf: number | null;
}

export interface Contact extends ListRow {
  state: ContactState;
}

export interface ContactList {
  id: string;
  kind: QueueKind;
  fileName: string;
  importedAt: string;
  contacts: Contact[];
  cursor: number;
  status: ListStatus;
  pendingIndex: number | null;
}

export interface Template {
  body: string;
  updatedAt: string;
}

export interface DailyStat {
  /** A local calendar day, "YYYY-MM-DD". */
  date: string;
  calls: number;
  texts: number;
}

export interface Entitlement {
  active: boolean;
  productId: string | null;
  expiresAt: string | null;
}

export interface EntitlementCache extends Entitlement {
  checkedAt: string;
}

export interface RowNote {
  rowNumber: number;
  reason: string;
}

export interface ImportReport {
  validCount: number;
  emptyCount: number;
  duplicateCount: number;
  invalidRows: RowNote[];
}
