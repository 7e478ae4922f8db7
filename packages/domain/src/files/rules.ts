export const MAX_FILE_BYTES = 26_214_400;
