/** SQL pieces from which an order is read whole in one query. They hold no input of a user. */

export function jsonObject(fields: Record<string, string>): string {
  return `json_build_object(${Object.entries(fields)
    .map(([key, value]) => `'${key}', ${value}`)
    .join(', ')})`;
}

export function jsonList(item: string, orderBy: string, source: string): string {
  return `(select coalesce(json_agg(${item} order by ${orderBy}), '[]') from ${source})`;
}

export function isoTime(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export function nameOf(kind: 'member' | 'site' | 'partner', idColumn: string): string {
  return `(select name from app.${kind}_names where id = ${idColumn})`;
}

export function reasonOf(kind: 'step' | 'override' | 'void', idColumn: string): string {
  return `(select reason from entry_reasons where entry_id = ${idColumn} and kind = '${kind}')`;
}

/** With `product` joined from `app.product_names`. */
export const PRODUCT_FIELDS = { productId: 'product.id', productName: 'product.name', unit: 'product.unit' };

/** What a dispatch and a production entry have in common. */
export function entryFields(table: string): Record<string, string> {
  return {
    id: `${table}.id`,
    orderId: `${table}.order_id`,
    siteId: `${table}.site_id`,
    siteName: nameOf('site', `${table}.site_id`),
    byName: nameOf('member', `${table}.by_id`),
    at: isoTime(`${table}.at`),
    voidedAt: isoTime(`${table}.voided_at`),
    voidedByName: nameOf('member', `${table}.voided_by`),
    voidReason: reasonOf('void', `${table}.id`),
  };
}
