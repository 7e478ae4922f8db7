import type { PeriodName } from './periods';

export const REPORT_NAMES = ['dispatched', 'raw-materials', 'stock-register', 'pending-orders'] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

export const MAX_PDF_ROWS = 2000;
export const MAX_XLSX_ROWS = 50_000;

/** An `amount` is a quantity that adds up per unit. A `state` is a key of `STATE_TEXTS`. */
export type ColumnKind = 'text' | 'day' | 'amount' | 'number' | 'state';

/** `width` is in characters. The headings are those of the exported files; the app translates by key. */
export const COLUMNS = {
  date: { kind: 'day', width: 12, heading: 'Date' },
  dueDate: { kind: 'day', width: 12, heading: 'Due date' },
  dispatchNumber: { kind: 'text', width: 15, heading: 'Dispatch' },
  orderNumber: { kind: 'text', width: 15, heading: 'Order' },
  customerName: { kind: 'text', width: 22, heading: 'Customer' },
  productName: { kind: 'text', width: 24, heading: 'Product' },
  productCode: { kind: 'text', width: 9, heading: 'Code' },
  siteName: { kind: 'text', width: 14, heading: 'Site' },
  batches: { kind: 'text', width: 12, heading: 'Batches' },
  vehicle: { kind: 'text', width: 14, heading: 'Vehicle' },
  unit: { kind: 'text', width: 6, heading: 'Unit' },
  quantity: { kind: 'amount', width: 10, heading: 'Quantity' },
  onHand: { kind: 'amount', width: 10, heading: 'On hand' },
  onHold: { kind: 'amount', width: 9, heading: 'On hold' },
  available: { kind: 'amount', width: 10, heading: 'Available' },
  opening: { kind: 'amount', width: 10, heading: 'Opening' },
  in: { kind: 'amount', width: 10, heading: 'In' },
  out: { kind: 'amount', width: 10, heading: 'Out' },
  adjusted: { kind: 'amount', width: 10, heading: 'Adjusted' },
  closing: { kind: 'amount', width: 10, heading: 'Closing' },
  ordered: { kind: 'amount', width: 10, heading: 'Ordered' },
  dispatched: { kind: 'amount', width: 11, heading: 'Dispatched' },
  pending: { kind: 'amount', width: 10, heading: 'Pending' },
  min: { kind: 'number', width: 8, heading: 'Min' },
  daysLate: { kind: 'number', width: 9, heading: 'Days late' },
  alertState: { kind: 'state', width: 9, heading: 'Level' },
  status: { kind: 'state', width: 14, heading: 'Stage' },
} as const satisfies Record<string, { kind: ColumnKind; width: number; heading: string }>;
export type ColumnKey = keyof typeof COLUMNS;

export const STATE_TEXTS = {
  low: 'Low',
  normal: 'Normal',
  over: 'Over',
  confirmed: 'Confirmed',
  in_production: 'In production',
  quality_check: 'Quality check',
} as const;
export type ReportState = keyof typeof STATE_TEXTS;

export type ReportFilter = 'siteId' | 'customerId' | 'type';

export interface ReportDefinition {
  title: string;
  columns: readonly ColumnKey[];
  /** Besides the period and the search, which every report has. */
  filters: readonly ReportFilter[];
  startsWith: PeriodName;
  /** The amount that the report is about. */
  headline: ColumnKey;
  chart: { of: ColumnKey; by: ColumnKey };
}

/** The preview, the totals, the chart and all three exports are built from these. */
// prettier-ignore
export const REPORTS = {
  dispatched: {
    title: 'Dispatched materials',
    columns: ['date', 'orderNumber', 'customerName', 'productName', 'productCode', 'quantity', 'unit', 'batches', 'dispatchNumber', 'siteName', 'vehicle'],
    filters: ['siteId', 'customerId'],
    startsWith: 'month',
    headline: 'quantity',
    chart: { of: 'quantity', by: 'date' },
  },
  'raw-materials': {
    title: 'Available raw materials',
    columns: ['productName', 'productCode', 'siteName', 'available', 'unit', 'onHand', 'onHold', 'min', 'alertState', 'in', 'out'],
    filters: ['siteId'],
    startsWith: 'month',
    headline: 'available',
    chart: { of: 'available', by: 'productName' },
  },
  'stock-register': {
    title: 'Stock register',
    columns: ['productName', 'productCode', 'siteName', 'unit', 'opening', 'in', 'out', 'adjusted', 'closing'],
    filters: ['siteId', 'type'],
    startsWith: 'month',
    headline: 'closing',
    chart: { of: 'out', by: 'productName' },
  },
  'pending-orders': {
    title: 'Pending orders',
    columns: ['dueDate', 'orderNumber', 'customerName', 'productName', 'ordered', 'dispatched', 'pending', 'unit', 'status', 'daysLate'],
    filters: ['customerId'],
    startsWith: 'all',
    headline: 'pending',
    chart: { of: 'pending', by: 'customerName' },
  },
} as const satisfies Record<ReportName, ReportDefinition>;

export function amountsOf(report: ReportDefinition): ColumnKey[] {
  return report.columns.filter((key) => COLUMNS[key].kind === 'amount');
}

/** A viewer tied to a customer gets the reports that have rows of that customer, and none about stock. */
export function reportsFor(member: { customerId: string | null }): ReportName[] {
  const byCustomer = ({ filters }: ReportDefinition): boolean => filters.includes('customerId');
  return REPORT_NAMES.filter((name) => member.customerId === null || byCustomer(REPORTS[name]));
}
