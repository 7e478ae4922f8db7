import type { Dispatch } from '@factory-ops/domain/orders/schemas';
import { eq, sql } from 'drizzle-orm';

import { dispatches } from './tables';
import type { MemberContext } from '../../platform/context';
import { found } from '../../platform/database/records';
import { entryFields, jsonList, jsonObject, PRODUCT_FIELDS, reasonOf } from '../orders/json';

export const DISPATCH_JSON = jsonObject({
  ...entryFields('dispatches'),
  number: 'dispatches.number',
  date: 'dispatches.date',
  vehicle: 'dispatches.vehicle',
  note: 'dispatches.note',
  overrideReason: reasonOf('override', 'dispatches.id'),
  lines: jsonList(
    jsonObject({
      ...PRODUCT_FIELDS,
      lineId: 'sent.line_id',
      quantity: 'sent.quantity',
      batches: 'sent.batches',
    }),
    '(select position from order_lines where id = sent.line_id)',
    'dispatch_lines sent join app.product_names product on product.id = sent.product_id where sent.dispatch_id = dispatches.id',
  ),
});

export async function getDispatch({ tx }: MemberContext, id: string): Promise<Dispatch> {
  const json = sql<Dispatch>`${sql.raw(DISPATCH_JSON)}`;
  return found(await tx.select({ json }).from(dispatches).where(eq(dispatches.id, id))).json;
}
