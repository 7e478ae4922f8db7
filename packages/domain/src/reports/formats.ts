import type { ReportName } from './definitions';
import type { Period } from './periods';

export const EXPORT_FORMATS = ['csv', 'xlsx'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** Without the extension: `dispatched_2027-01-01_2027-01-31`. */
export function reportFileName(name: ReportName, { from, to }: Period): string {
  return [...new Set([name, from, to])].filter(Boolean).join('_');
}
