import { z } from 'zod';

import { RECEIVABLE_STATUSES } from './rules';
import { report } from '../common/issues';
import { clearable, day, id, listQuery, paise, storedRecord, version } from '../common/schemas';

const terms = z.object({ amountPaise: paise, dueDate: day });

/** `from` owes the money to `to`. Each is a person or a site. */
export const newReceivable = terms
  .extend({
    id,
    fromPersonId: clearable(id),
    fromSiteId: clearable(id),
    toPersonId: clearable(id),
    toSiteId: clearable(id),
  })
  .superRefine(({ fromPersonId, fromSiteId, toPersonId, toSiteId }, context) => {
    if (!fromPersonId === !fromSiteId) report(context, { code: 'person_or_site' }, ['fromPersonId']);
    if (!toPersonId === !toSiteId) report(context, { code: 'person_or_site' }, ['toPersonId']);
    else if ((fromPersonId ?? fromSiteId) === (toPersonId ?? toSiteId))
      report(context, { code: 'same_party' }, [toPersonId ? 'toPersonId' : 'toSiteId']);
  });
export type NewReceivable = z.output<typeof newReceivable>;

/** The parties stay as they are, since the payments were made between them. */
export const receivableChanges = terms.partial().extend({ version });
export type ReceivableChanges = z.output<typeof receivableChanges>;

export const newPayment = z.object({ id, amountPaise: paise });
export type NewPayment = z.output<typeof newPayment>;

export const payment = z.object({ id: z.guid(), amountPaise: z.int(), byName: z.string(), at: z.string() });

export const receivable = storedRecord.extend({
  fromPersonId: z.guid().nullable(),
  fromSiteId: z.guid().nullable(),
  fromName: z.string(),
  toPersonId: z.guid().nullable(),
  toSiteId: z.guid().nullable(),
  toName: z.string(),
  amountPaise: z.int(),
  receivedPaise: z.int(),
  dueDate: z.string(),
  status: z.enum(RECEIVABLE_STATUSES),
  /** Oldest first. */
  payments: z.array(payment),
});
export type Receivable = z.output<typeof receivable>;

export const receivableQuery = listQuery.extend({ status: z.enum(RECEIVABLE_STATUSES).optional() });
export type ReceivableQuery = z.output<typeof receivableQuery>;
