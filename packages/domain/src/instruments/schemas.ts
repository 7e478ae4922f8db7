import { z } from 'zod';

import { MAX_INTERVAL_DAYS } from './rules';
import { clearable, day, flag, id, listQuery, storedRecord, text, version } from '../common/schemas';
import { filePath } from '../files/schemas';

export const instrumentFields = z.object({
  name: text(150),
  serial: text(100),
  siteId: id,
  lastCalibrated: day,
  intervalDays: z.int().min(1).max(MAX_INTERVAL_DAYS),
  certPath: clearable(filePath),
});

export const newInstrument = instrumentFields.extend({ id });
export type NewInstrument = z.output<typeof newInstrument>;

export const instrumentChanges = instrumentFields
  .partial()
  .extend({ version, archived: z.boolean().optional() });
export type InstrumentChanges = z.output<typeof instrumentChanges>;

export const instrument = storedRecord.extend({
  name: z.string(),
  serial: z.string(),
  siteId: z.guid(),
  siteName: z.string(),
  lastCalibrated: z.string(),
  intervalDays: z.int(),
  nextDue: z.string(),
  certPath: z.string().nullable(),
  archived: z.boolean(),
});
export type Instrument = z.output<typeof instrument>;

export const instrumentQuery = listQuery.extend({
  siteId: id.optional(),
  /** Only those due within two days, or overdue. */
  due: flag.optional(),
  archived: flag.optional(),
});
export type InstrumentQuery = z.output<typeof instrumentQuery>;

export const newCalibration = z.object({ id, date: day, certPath: clearable(filePath) });
export type NewCalibration = z.output<typeof newCalibration>;

export const calibration = z.object({
  id: z.guid(),
  date: z.string(),
  certPath: z.string().nullable(),
  byName: z.string(),
});
export type Calibration = z.output<typeof calibration>;
