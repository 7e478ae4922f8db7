export const uploadProblems = {
  upload_in_future: 'A daily upload cannot be dated after today',
} as const;
