export const MAX_FILE_BYTES = 2 * 1024 * 1024;
export const MAX_ROWS = 5000;
export const MAX_COLUMNS = 2000;
export const HEADER_SEARCH_ROWS = 20;

export const MIN_DIGITS = 5;
export const MAX_DIGITS = 15;

// With MAX_ROWS, these four keep a stored list under the 2 MB that Android can read back.
export const MAX_NAME_LENGTH = 80;
export const MAX_FIRST_NAME_LENGTH = 24;
export const MAX_SPELLING_LENGTH = 28;
export const MAX_EXTENSION_DIGITS = 10;

export const MAX_FILE_NAME_LENGTH = 120;
export const MAX_TEMPLATE_LENGTH = 1000;
export const UNDO_STEPS = 50;
export const STATS_DAYS = 10;
