// Lengths count code points, as the server's record validation does.
export const MAX_DAY_TITLE_LENGTH = 80;
export const MAX_ITEM_TITLE_LENGTH = 200;
export const MAX_ITEM_NOTE_LENGTH = 2_000;
export const MAX_ENDPOINT_NAME_LENGTH = 120;
export const MAX_NIGHT_COUNT = 120;
export const MAX_ARRIVAL_DAY_OFFSET = 9;
