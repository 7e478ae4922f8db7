import type { ProductionEntry } from '@factory-ops/domain/orders/schemas';
import { eq, sql } from 'drizzle-orm';

import { productionEntries } from './tables';
import type { MemberContext } from '../../platform/context';
import { found } from '../../platform/database/records';
import { entryFields, jsonObject, PRODUCT_FIELDS } from '../orders/json';

export const PRODUCTION_JSON = `(select ${jsonObject({
  ...entryFields('production_entries'),
  ...PRODUCT_FIELDS,
  lineId: 'production_entries.line_id',
  quantity: 'production_entries.quantity',
  rejected: 'production_entries.rejected',
  batchNo: 'production_entries.batch_no',
})} from app.product_names product where product.id = production_entries.product_id)`;

export async function getProductionEntry({ tx }: MemberContext, id: string): Promise<ProductionEntry> {
  const json = sql<ProductionEntry>`${sql.raw(PRODUCTION_JSON)}`;
  return found(await tx.select({ json }).from(productionEntries).where(eq(productionEntries.id, id))).json;
}
