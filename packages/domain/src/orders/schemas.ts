import { z } from 'zod';

import { ORDER_STATUSES } from './status';
import { because } from '../common/issues';
import {
  clearable,
  day,
  flag,
  freeText,
  id,
  instant,
  listQuery,
  noRepeatsOf,
  optionalText,
  quantity,
  quantityOrZero,
  storedRecord,
  text,
  version,
} from '../common/schemas';

export const MAX_ORDER_LINES = 100;

const status = z.enum(ORDER_STATUSES);
const reason = optionalText(500);
const batchNo = optionalText(50);

const spec = z.object({ key: text(100), value: freeText(200) });

const newLine = z.object({
  /** Names the stored line that this one replaces. */
  id: id.optional(),
  productId: id,
  quantity,
  /** Left out, a new line takes its product's specifications. */
  specs: z.array(spec).max(50).superRefine(noRepeatsOf('key')).optional(),
});
export type NewOrderLine = z.output<typeof newLine>;

export const orderFields = z.object({
  /** Left out, a new order takes the next of the series. */
  number: optionalText(50),
  customerId: id,
  dueDate: day,
  note: optionalText(1000),
  lines: z.array(newLine).min(1).max(MAX_ORDER_LINES),
});

export const newOrder = orderFields.extend({ id });
export type NewOrder = z.output<typeof newOrder>;

export const orderChanges = orderFields.partial().extend({ version });
export type OrderChanges = z.output<typeof orderChanges>;

export const orderStep = z.object({
  id,
  from: status,
  to: status,
  siteId: clearable(id),
  /** To `dispatched`: end the order with what has left, and send nothing more. */
  short: z.boolean().optional(),
  reason,
  overrideReason: reason,
});
export type OrderStep = z.output<typeof orderStep>;

export const newDispatch = z.object({
  id,
  siteId: id,
  date: day.optional(),
  queuedAt: instant.optional(),
  vehicle: optionalText(50),
  note: optionalText(500),
  lines: z
    .array(z.object({ lineId: id, quantity, batchNo }))
    .min(1)
    .max(300),
  overrideReason: reason,
  /** Also steps the order from quality check to dispatched. `reason` says why it ends short. */
  last: z.boolean().optional(),
  reason,
});
export type NewDispatch = z.output<typeof newDispatch>;

const productionFields = z.object({
  id,
  siteId: id,
  /** The good quantity. */
  quantity: quantityOrZero,
  rejected: quantityOrZero.optional(),
  batchNo,
  at: instant.optional(),
  queuedAt: instant.optional(),
  /** All that the entry takes from stock. Left out, the recipe decides. */
  materials: z
    .array(z.object({ productId: id, quantity: quantityOrZero }))
    .max(100)
    .superRefine(noRepeatsOf('productId'))
    .optional(),
});
export type ProductionFields = z.output<typeof productionFields>;

const madeSomething = (entry: ProductionFields): boolean => entry.quantity > 0 || (entry.rejected ?? 0) > 0;
const nothingMade = { ...because('nothing_produced'), path: ['quantity'] };

export const newOrderProduction = productionFields.extend({ lineId: id }).refine(madeSomething, nothingMade);
export type NewOrderProduction = z.output<typeof newOrderProduction>;

export const newStockProduction = productionFields
  .extend({ productId: id })
  .refine(madeSomething, nothingMade);
export type NewStockProduction = z.output<typeof newStockProduction>;

export const voiding = z.object({ id, reason: text(500) });
export type Voiding = z.output<typeof voiding>;

const ofProduct = z.object({ productId: z.guid(), productName: z.string(), unit: z.string() });

/** What a dispatch and a production entry have in common. Reasons are null for a viewer. */
const entry = z.object({
  id: z.guid(),
  siteId: z.guid(),
  siteName: z.string(),
  byName: z.string(),
  at: z.string(),
  voidedAt: z.string().nullable(),
  voidedByName: z.string().nullable(),
  voidReason: z.string().nullable(),
});

export const dispatch = entry.extend({
  orderId: z.guid(),
  number: z.string(),
  date: z.string(),
  vehicle: z.string().nullable(),
  note: z.string().nullable(),
  overrideReason: z.string().nullable(),
  lines: z.array(
    ofProduct.extend({
      lineId: z.guid(),
      quantity: z.number(),
      batches: z.array(z.object({ batchNo: z.string(), quantity: z.number() })),
    }),
  ),
});
export type Dispatch = z.output<typeof dispatch>;

export const productionEntry = entry.extend({
  ...ofProduct.shape,
  orderId: z.guid().nullable(),
  lineId: z.guid().nullable(),
  quantity: z.number(),
  rejected: z.number(),
  batchNo: z.string().nullable(),
});
export type ProductionEntry = z.output<typeof productionEntry>;

const orderLine = ofProduct.extend({
  id: z.guid(),
  quantity: z.number(),
  specs: z.array(z.object({ key: z.string(), value: z.string() })),
  made: z.number(),
  rejected: z.number(),
  dispatched: z.number(),
  pending: z.number(),
});
export type OrderLine = z.output<typeof orderLine>;

/** An order as lists give it. */
export const orderSummary = storedRecord.extend({
  number: z.string(),
  customerId: z.guid(),
  customerName: z.string(),
  dueDate: z.string(),
  status,
  note: z.string().nullable(),
  lines: z.array(orderLine),
  createdBy: z.guid(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type OrderSummary = z.output<typeof orderSummary>;

const orderEvent = z.object({
  id: z.guid(),
  from: status,
  to: status,
  short: z.boolean(),
  reason: z.string().nullable(),
  byName: z.string(),
  at: z.string(),
});
export type OrderEvent = z.output<typeof orderEvent>;

const orderMaterial = ofProduct.extend({
  /** For the whole order. */
  need: z.number(),
  issued: z.number(),
  /** Issued by hand, and not yet used by a production entry. */
  unused: z.number(),
  /** Over all sites, without what is on hold. */
  available: z.number(),
  /** What the rest of the order lacks. */
  shortage: z.number(),
  /** The copied recipes: `quantity` of this material makes `per` units of the line. */
  uses: z.array(z.object({ lineId: z.guid(), quantity: z.number(), per: z.number() })),
});
export type OrderMaterial = z.output<typeof orderMaterial>;

export const order = orderSummary.extend({
  createdByName: z.string(),
  events: z.array(orderEvent),
  /** Empty for a viewer. */
  materials: z.array(orderMaterial),
  production: z.array(productionEntry),
  dispatches: z.array(dispatch),
  /** Products whose latest dispatch test on this order failed. */
  failedProductIds: z.array(z.guid()),
});
export type Order = z.output<typeof order>;

export const orderQuery = listQuery.extend({
  status: status.optional(),
  customerId: id.optional(),
  productId: id.optional(),
  open: flag.optional(),
  overdue: flag.optional(),
});
export type OrderQuery = z.output<typeof orderQuery>;

export const orderCountsQuery = orderQuery.pick({ customerId: true });

export const orderCounts = z.object({
  open: z.int(),
  overdue: z.int(),
  inProduction: z.int(),
  qualityCheck: z.int(),
});
export type OrderCounts = z.output<typeof orderCounts>;

export const nextOrderNumber = z.object({ number: z.string() });
