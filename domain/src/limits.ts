export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_SYNC_OPERATION_COUNT = 500;
export const MAX_JSON_BODY_BYTES = 1024 * 1024;
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 25_000_000;
export const MAX_PHOTOS_PER_EVENT = 5;
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_REPORT_DAYS = 366;
/** The rows of a report that a screen or a PDF lists. */
export const MAX_LISTED_ROW_COUNT = 2500;
export const MAX_EXPLAINED_SHIFT_COUNT = 300;
export const MAX_LABEL_COUNT = 600;
export const MAX_PAGE_SIZE = 200;
export const MAX_ROUTE_CHECKPOINT_COUNT = 100;
export const MAX_SHIFT_MINUTES = 16 * 60;
