/** Android, mail and cloud apps each label a CSV their own way, and grey out what is not listed. */
export const CSV_TYPES = [
  "text/csv",
  "text/plain",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/x-csv",
  "application/csv",
  "application/vnd.ms-excel",
  "application/octet-stream"
];
