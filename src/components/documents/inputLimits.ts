// The server enforces the same limits.
export const MAX_TITLE_LENGTH = 200;
export const MAX_PARTNER_NAME_LENGTH = 200;
export const MAX_TAG_NAME_LENGTH = 50;
export const MAX_COMMENT_LENGTH = 2000;
export const MAX_QUERY_LENGTH = 200;
