/** Characters in the title, text and subText of one notification or message. */
export const MAX_ENTRY_LENGTH = 16_000;
export const MAX_RECORD_COUNT = 100_000;
export const MAX_EVENT_COUNT = 300_000;
