export const fileProblems = {
  file_too_large: 'This file is larger than 25 MB',
  file_missing: 'Choose a file',
  file_empty: 'This file is empty',
  file_not_yours: 'This file was not found among your uploads. Add it again',
} as const;
