/** Input limits. Text lengths count Unicode code points. */
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 4000;
export const MAX_CHAT_MESSAGE_LENGTH = 2000;
export const MAX_CORRECTION_REASON_LENGTH = 500;
export const MIN_PLATE_LENGTH = 2;
export const MAX_PLATE_LENGTH = 12;

export const MAX_BATCH_RECORD_COUNT = 100;
export const MAX_BATCH_CHECKPOINT_COUNT = 200;
export const MAX_PAGE_SIZE = 1000;

export const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_PHOTO_BYTES = 8 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 25_000_000;
export const MAX_SOCKET_FRAME_BYTES = 16 * 1024;
