export const reportProblems = {
  period_reversed: 'The start date is after the end date',
  report_too_long: 'This format holds at most {{max}} rows. Export CSV, or choose a shorter period',
} as const;
