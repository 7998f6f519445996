export const MAX_NOTES_LENGTH = 2_000;
export const MAX_TEXT_LENGTH = 200;
export const MAX_CLASSES_PER_ENTRY = 50;
