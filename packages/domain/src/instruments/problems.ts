export const instrumentProblems = {
  calibrated_in_future: 'A calibration cannot be dated after today',
  before_last_calibration: 'Enter a date on or after the last calibration, {{date}}',
} as const;
