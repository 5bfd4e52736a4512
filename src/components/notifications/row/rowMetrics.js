export const AVATAR_SIZE = 34;
export const ROW_PADDING = 10;

/** The distance from a row's start edge to its text: padding, avatar and gap. */
export const TEXT_INSET = 16 + AVATAR_SIZE + 12;
