import { authProblems } from '../auth/problems';
import { companyProblems } from '../company/problems';
import { fileProblems } from '../files/problems';
import { importProblems } from '../imports/problems';
import { instrumentProblems } from '../instruments/problems';
import { orderProblems } from '../orders/problems';
import { productProblems } from '../products/problems';
import { receivableProblems } from '../receivables/problems';
import { reportProblems } from '../reports/problems';
import { stockProblems } from '../stock/problems';
import { testProblems } from '../tests/problems';
import { uploadProblems } from '../uploads/problems';

const commonProblems = {
  unreadable: 'The request could not be read',
  signed_out: 'Please sign in again',
  not_a_member: 'You are not a member of this company',
  forbidden: 'Your role does not allow this',
  not_found: 'This record was not found',
  stale: 'Someone else changed this record. Check their change and save again',
  id_reused: 'This id was already used for another request',
  too_large: 'The request is too large',
  too_many_requests: 'Too many attempts. Try again in {{seconds}} seconds',
  server_error: 'The server could not finish this. Please try again',
  database_unavailable: 'The server cannot reach its database. Please try again shortly',
  files_unavailable: 'The server cannot reach its file storage. Please try again shortly',
  disk_full: 'The server’s disk is full. Tell the person who runs it',
  storage_quota:
    'Your company has used its {{megabytes}} MB for files. Ask the person who runs the server for more',
  unreachable: 'The server cannot be reached. Check your connection and try again',
  app_error: 'Something went wrong. Please try again',
  invalid: 'This is not valid',
  in_use: 'Other records use this one, so it cannot be deleted',
  unknown_reference: 'This no longer exists. Choose another',
  required: 'This is required',
  too_long: 'Use at most {{max}} characters',
  too_many: 'Add at most {{max}}',
  too_few: 'Add at least {{min}}',
  at_most: 'Enter at most {{max}}',
  at_least: 'Enter at least {{min}}',
  above_zero: 'Enter a number above zero',
  not_a_number: 'Enter a number',
  not_whole: 'Enter a whole number',
  ambiguous_number: 'The comma in {{typed}} is unclear. Use a point for decimals',
  number_too_large: 'Enter a number below 1,00,00,00,000',
  too_many_places: 'Use at most {{places}} decimal places',
  min_above_max: 'Min cannot be more than max',
  bad_characters: 'This holds characters that cannot be stored',
  bad_date: 'Enter a real date between 2000 and 2099',
  bad_gstin: 'This is not a valid GSTIN. Check all 15 characters',
  bad_email: 'Enter a valid email address',
  bad_phone: 'Enter a valid phone number',
  repeated: 'This is already in the list',
} as const;

/** The English text of everything that can be refused. The app translates by code. */
export const problemTexts = {
  ...commonProblems,
  ...authProblems,
  ...companyProblems,
  ...fileProblems,
  ...instrumentProblems,
  ...receivableProblems,
  ...uploadProblems,
  ...orderProblems,
  ...productProblems,
  ...importProblems,
  ...reportProblems,
  ...stockProblems,
  ...testProblems,
} as const;

export type ProblemCode = keyof typeof problemTexts;
export type ProblemParams = Record<string, string | number>;
export interface Problem {
  code: ProblemCode;
  params?: ProblemParams;
}

export function isProblemCode(code: string): code is ProblemCode {
  return Object.hasOwn(problemTexts, code);
}

export function problemText({ code, params }: Problem): string {
  return problemTexts[code].replace(/\{\{(\w+)\}\}/g, (_match, name: string) => String(params?.[name] ?? ''));
}
