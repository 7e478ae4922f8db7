import { z } from 'zod';

import { HOLD_REASONS } from './holds';
import { ALERT_STATES, levelKeyOf, MOVEMENT_TYPES } from './levels';
import { DISPOSALS, SOURCE_KINDS } from './movements';
import { because, report } from '../common/issues';
import {
  day,
  flag,
  freeText,
  id,
  instant,
  listQuery,
  optionalText,
  quantity,
  quantityOrZero,
  signedQuantity,
  text,
} from '../common/schemas';
import { PRODUCT_TYPES } from '../products/rules';

const batchNo = optionalText(100);
const reason = text(300);
const ofProduct = { productId: z.guid(), productName: z.string(), unit: z.string() };
const atSite = { siteId: z.guid(), siteName: z.string() };
const dated = { at: instant.nullish(), queuedAt: instant.nullish() };

export const levelParams = z.object({
  id: z
    .string()
    .transform(levelKeyOf)
    .pipe(z.object({ productId: id, siteId: id })),
});

export const stockLevel = z.object({
  id: z.string(),
  ...ofProduct,
  ...atSite,
  productCode: z.string().nullable(),
  productType: z.enum(PRODUCT_TYPES),
  onHand: z.number(),
  onHold: z.number(),
  available: z.number(),
  min: z.number(),
  max: z.number().nullable(),
  alertState: z.enum(ALERT_STATES),
});
export type StockLevel = z.output<typeof stockLevel>;

export const siteFilter = z.object({ siteId: id.optional() });

export const levelQuery = listQuery.extend({
  ...siteFilter.shape,
  productId: id.optional(),
  productType: z.enum(PRODUCT_TYPES).optional(),
  alertState: z.enum(ALERT_STATES).optional(),
  onHold: flag.optional(),
});
export type LevelQuery = z.output<typeof levelQuery>;

export const stockSummary = z.object({ low: z.int(), over: z.int(), onHold: z.int() });
export type StockSummary = z.output<typeof stockSummary>;

export const limits = z
  .object({
    min: quantityOrZero.nullish().transform((min) => min ?? 0),
    max: quantityOrZero.nullable().default(null),
  })
  .refine(({ min, max }) => max === null || min <= max, { ...because('min_above_max'), path: ['min'] });
export type Limits = z.output<typeof limits>;

export const historyQuery = z.object({ days: z.coerce.number<number>().int().min(1).max(366).default(30) });
export const levelHistory = z.object({ items: z.array(z.object({ day: z.string(), onHand: z.number() })) });
export type LevelHistory = z.output<typeof levelHistory>;

export const newMovement = z
  .object({
    id,
    productId: id,
    siteId: id,
    type: z.enum(MOVEMENT_TYPES),
    quantity: signedQuantity,
    reason,
    reference: optionalText(100),
    orderId: id.nullish(),
    partnerId: id.nullish(),
    batchNo,
    /** On an In, `return` marks a customer's return. */
    disposal: z.enum(DISPOSALS).nullish(),
    ...dated,
  })
  .superRefine(({ type, quantity: amount, disposal }, context) => {
    if (type === 'adjust' ? amount === 0 : amount <= 0) {
      report(context, { code: type === 'adjust' ? 'not_zero' : 'above_zero' }, ['quantity']);
    }
    if (disposal && type !== 'out' && !(type === 'in' && disposal === 'return')) {
      report(context, { code: 'disposal_needs_out' }, ['disposal']);
    }
  });
export type NewMovement = z.output<typeof newMovement>;

export const newCount = z.object({
  id,
  productId: id,
  siteId: id,
  /** With a batch, both figures are that batch's. */
  batchNo,
  counted: quantityOrZero,
  /** What the app showed while the person counted. */
  seenOnHand: quantityOrZero,
  reason,
  reference: optionalText(100),
});
export type NewCount = z.output<typeof newCount>;

/** The body of a reversal or a release. */
export const withReason = z.object({ id, reason });
export type WithReason = z.output<typeof withReason>;

const batchShares = z.array(z.object({ batchId: z.guid(), batchNo: z.string(), quantity: z.number() }));
const withOrderAndPartner = {
  orderId: z.guid().nullable(),
  orderNumber: z.string().nullable(),
  partnerId: z.guid().nullable(),
  partnerName: z.string().nullable(),
};

export const movement = z.object({
  id: z.guid(),
  ...ofProduct,
  ...atSite,
  type: z.enum(MOVEMENT_TYPES),
  /** Above zero, except that an Adjust carries a sign. */
  quantity: z.number(),
  /** The level just after it arrived. */
  balance: z.number(),
  reason: z.string(),
  reference: z.string().nullable(),
  disposal: z.enum(DISPOSALS).nullable(),
  /** The batch, when the whole movement was of one. */
  batchNo: z.string().nullable(),
  batches: batchShares,
  ...withOrderAndPartner,
  sourceKind: z.enum(SOURCE_KINDS).nullable(),
  sourceId: z.guid().nullable(),
  reversesId: z.guid().nullable(),
  reversed: z.boolean(),
  byId: z.guid(),
  byName: z.string(),
  at: z.string(),
  arrivedAt: z.string(),
});
export type Movement = z.output<typeof movement>;

export const movementQuery = listQuery.extend({
  ...siteFilter.shape,
  productId: id.optional(),
  orderId: id.optional(),
  partnerId: id.optional(),
  batchId: id.optional(),
  type: z.enum(MOVEMENT_TYPES).optional(),
  from: day.optional(),
  to: day.optional(),
});
export type MovementQuery = z.output<typeof movementQuery>;

export const newTransfer = z
  .object({
    id,
    productId: id,
    fromSiteId: id,
    toSiteId: id,
    quantity,
    batchNo,
    vehicle: optionalText(100),
    note: freeText(300).optional(),
    ...dated,
  })
  .refine(({ fromSiteId, toSiteId }) => fromSiteId !== toSiteId, {
    ...because('same_site'),
    path: ['toSiteId'],
  });
export type NewTransfer = z.output<typeof newTransfer>;

export const transfer = z.object({
  ...movement.pick({ id: true, quantity: true, batches: true, reversed: true, byName: true, at: true }).shape,
  ...ofProduct,
  number: z.string(),
  fromSiteId: z.guid(),
  fromSiteName: z.string(),
  toSiteId: z.guid(),
  toSiteName: z.string(),
  vehicle: z.string().nullable(),
  note: z.string(),
});
export type Transfer = z.output<typeof transfer>;

export const batch = z.object({
  id: z.guid(),
  ...ofProduct,
  batchNo: z.string(),
  receivedAt: z.string().nullable(),
  onHold: z.boolean(),
  holdReasons: z.array(z.enum(HOLD_REASONS)),
  onHand: z.number(),
  sites: z.array(z.object({ ...atSite, quantity: z.number() })),
  release: z.object({ at: z.string(), byName: z.string(), reason: z.string() }).nullable(),
});
export type Batch = z.output<typeof batch>;

export const batchQuery = listQuery.extend({
  ...siteFilter.shape,
  productId: id.optional(),
  batchNo: text(150).optional(),
  inStock: flag.optional(),
  onHold: flag.optional(),
});
export type BatchQuery = z.output<typeof batchQuery>;

const traceLine = z.object({
  /** A line belongs under the nearest earlier line of a smaller depth. */
  depth: z.int(),
  /** What happened to a batch, or `batch` for the goods on the other side of that. */
  kind: z.enum([
    'batch',
    'received',
    'came_back',
    'made',
    'used',
    'issued',
    'dispatched',
    'adjusted',
    ...DISPOSALS,
  ]),
  quantity: z.number(),
  unit: z.string(),
  productName: z.string(),
  batchId: z.guid().nullable(),
  batchNo: z.string().nullable(),
  ...withOrderAndPartner,
  at: z.string(),
});
export type TraceLine = z.output<typeof traceLine>;

export const batchTrace = z.object({
  cameFrom: z.array(traceLine),
  wentTo: z.array(traceLine),
  /** The trace was too large to follow to its end; the last batches can be opened in turn. */
  cutShort: z.boolean(),
});
export type BatchTrace = z.output<typeof batchTrace>;

export const toBuyItem = z.object({
  ...ofProduct,
  /** Enough for the open orders, with the min left over. */
  quantity: z.number(),
  available: z.number(),
  /** What open orders need beyond what is available. */
  shortage: z.number(),
  belowMin: z.number(),
  /** It has a recipe or is a finished product, and no supplier has ever sent it. */
  madeHere: z.boolean(),
  lastSupplier: z.object({ id: z.guid(), name: z.string(), phone: z.string().nullable() }).nullable(),
});
export type ToBuyItem = z.output<typeof toBuyItem>;
