import { z } from 'zod';

import { TEST_KINDS } from './kinds';
import { because } from '../common/issues';
import {
  day,
  flag,
  id,
  instant,
  listQuery,
  noRepeatsOf,
  optionalText,
  freeText,
  reading,
  text,
} from '../common/schemas';
import { PARAM_KINDS } from '../products/rules';

const kind = z.enum(TEST_KINDS);
const limits = {
  unit: z.string(),
  min: z.number().nullable(),
  max: z.number().nullable(),
  kind: z.enum(PARAM_KINDS),
};

/** A value with the unit and limits that it was judged against, which later edits of the product leave alone. */
const judgedReading = z.object({ param: z.string(), value: z.number(), pass: z.boolean(), ...limits });
export type Reading = z.output<typeof judgedReading>;

const untestedParam = z.object({ param: z.string(), ...limits });
export type UntestedParam = z.output<typeof untestedParam>;

export const newTest = z.object({
  id,
  kind,
  productId: id,
  orderId: id.nullish(),
  partnerId: id.nullish(),
  instrumentId: id.nullish(),
  retestOf: id.nullish(),
  batchNo: freeText(60).optional(),
  readings: z
    .array(z.object({ param: text(100), value: reading.nullish() }))
    .max(50)
    .superRefine(noRepeatsOf('param'))
    .refine((readings) => readings.length > 0, because('no_readings')),
  note: optionalText(500),
  testedAt: instant.optional(),
});
export type NewTest = z.output<typeof newTest>;

export const testVoiding = z.object({ id, reason: text(300) });
export type TestVoiding = z.output<typeof testVoiding>;

export const testResult = z.object({
  id: z.guid(),
  companyId: z.guid(),
  kind,
  productId: z.guid(),
  productName: z.string(),
  orderId: z.guid().nullable(),
  orderNumber: z.string().nullable(),
  partnerId: z.guid().nullable(),
  partnerName: z.string().nullable(),
  instrumentId: z.guid().nullable(),
  /** Its name and serial on the day, and whether its calibration was overdue then. */
  instrument: z.object({ name: z.string(), serial: z.string(), overdue: z.boolean() }).nullable(),
  retestOf: z.guid().nullable(),
  batchNo: z.string(),
  /** The batch as it stands now. Null without one, and for a viewer. */
  batch: z
    .object({
      id: z.guid(),
      onHold: z.boolean(),
      released: z.boolean(),
      releaseReason: z.string().nullable(),
    })
    .nullable(),
  /** For a failure, the latest result that has since taken its place. */
  retest: z.object({ id: z.guid(), overallPass: z.boolean() }).nullable(),
  readings: z.array(judgedReading),
  notTested: z.array(untestedParam),
  overallPass: z.boolean(),
  note: z.string().nullable(),
  testedBy: z.guid(),
  testedByName: z.string(),
  testedAt: z.string(),
  arrivedAt: z.string(),
  voidedAt: z.string().nullable(),
  voidedByName: z.string().nullable(),
  voidReason: z.string().nullable(),
});
export type TestResult = z.output<typeof testResult>;

export const testQuery = listQuery.extend({
  kind: kind.optional(),
  productId: id.optional(),
  orderId: id.optional(),
  partnerId: id.optional(),
  batchNo: text(60).optional(),
  overallPass: flag.optional(),
  voided: flag.optional(),
  from: day.optional(),
  to: day.optional(),
});
export type TestQuery = z.output<typeof testQuery>;

export const dispatchCertificate = z.object({
  number: z.string(),
  date: z.string(),
  voided: z.boolean(),
  orderNumber: z.string(),
  customerName: z.string(),
  /** One for each batch that left, and one for a product's unbatched rest. */
  lots: z.array(
    z.object({
      productName: z.string(),
      unit: z.string(),
      batchNo: z.string(),
      quantity: z.number(),
      test: testResult.nullable(),
    }),
  ),
});
export type DispatchCertificate = z.output<typeof dispatchCertificate>;
