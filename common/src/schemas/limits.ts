const MEGABYTE = 1024 * 1024;

export const MAX_PROJECT_NAME_LENGTH = 120;
export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_CODE_LENGTH = 40;
export const MAX_STAGE_NAME_LENGTH = 255;
export const MAX_NOTE_TITLE_LENGTH = 140;
export const MAX_NOTE_BODY_LENGTH = 20_000;
export const MAX_LOCATION_LENGTH = 140;
export const MAX_CLAUSE_LENGTH = 140;
export const MAX_CAPTION_LENGTH = 300;
export const MAX_MESSAGE_LENGTH = 4_000;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_ALERT_LEAD_DAYS = 14;

export const MAX_PHOTOS_PER_NOTE = 10;
export const MAX_PHOTO_EDGE_PX = 1600;
export const PHOTO_JPEG_QUALITY = 0.7;
export const MAX_ANNOTATION_SHAPES = 50;
export const MAX_ANNOTATION_POINTS = 5_000;

export const MAX_PHOTO_BYTES = 5 * MEGABYTE;
export const MAX_ATTACHMENT_BYTES = 50 * MEGABYTE;

export const MAX_SYNC_OPERATIONS = 1_000;
export const MAX_SYNC_BODY_BYTES = 10 * MEGABYTE;
export const MAX_MESSAGE_PAGE_SIZE = 2_000;
export const MAX_PULL_PAGE_SIZE = 5_000;
export const MAX_SOCKET_RECORDS = 50;

export const MAX_FORWARD_RECIPIENTS = 20;
export const MAX_REPORT_NOTES = 2_000;
