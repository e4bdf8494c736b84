// The app imports this module too, so that forms and routes share limits. Keep it free of imports.

export const MAX_PROMPT_CODE_POINTS = 280;
export const MAX_NEWS_TEXT_CODE_POINTS = 1000;
export const MAX_LINK_LENGTH = 2048;
export const MAX_DISPLAY_NAME_CODE_POINTS = 24;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

export const CAP_RANGE = { minimum: 5, maximum: 50, initial: 20 } as const;
export const VISIBLE_COUNT_RANGE = { minimum: 1, maximum: 5, initial: 2 } as const;
