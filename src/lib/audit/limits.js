export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_ITEM_COUNT = 20000;
export const MAX_CHOICE_COUNT = 100;

export const MIN_REQUIRED_COMMENT_LENGTH = 10;
export const MAX_COMMENT_LENGTH = 2000;
export const MAX_DECLINE_REASON_LENGTH = 1000;
export const MAX_PRINTED_NAME_LENGTH = 120;
export const MAX_SIGNATURE_PATH_LENGTH = 100000;

export const MAX_ATTACHMENT_COUNTS = { photo: 10, file: 5 };
export const MAX_FILE_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_PHOTO_EDGE_PX = 2048;
export const THUMBNAIL_EDGE_PX = 220;

export const LOW_STORAGE_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_SITE_DISTANCE_M = 1000;
