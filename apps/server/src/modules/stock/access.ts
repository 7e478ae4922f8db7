import { batches, batchLevels, movementBatches, stockLevels, stockMovements } from './tables';
import { atOwnSite, CALLER, may, ownerFunction, tableAccess } from '../../platform/database/policies';

const appendOnly = { select: may('stock.read'), insert: may('stock.post') };
const balances = { ...appendOnly, update: may('stock.post') };

/** A transfer needs rights at its source only. */
const ARRIVING_TRANSFER = `source_kind = 'transfer' and change > 0`;

// Holds span sites, so the product's row is the lock for all its stock. Staff may not lock it themselves.
const lockStock = ownerFunction(
  'lock_stock(product_ids uuid[])',
  `returns void language plpgsql as $$ declare wanted uuid; begin
    for wanted in select distinct id from unnest(product_ids) id where ${may('stock.post')} order by id loop
      perform from products where company_id = ${CALLER.company} and id = wanted for no key update;
    end loop;
  end $$`,
);

// One round trip for two statements: only a statement that starts after the lock sees the last holder's writes.
const openStock = ownerFunction(
  'open_stock(wanted json)',
  `returns json language plpgsql as $$ declare company uuid := ${CALLER.company}; begin
    if not ${may('stock.post')} then raise insufficient_privilege; end if;
    perform app.lock_stock(array(select "productId" from json_to_recordset(wanted) as w("productId" uuid)));
    return (
      select json_agg(json_build_object(
        'productId', w."productId", 'siteId', w."siteId",
        'product', (
          select json_build_object('name', name, 'unit', unit) from products
          where company_id = company and id = w."productId"),
        'siteArchived', (select archived from sites where company_id = company and id = w."siteId"),
        'onHand', coalesce(level.on_hand, 0), 'onHold', coalesce(level.on_hold, 0), 'entries', coalesce(level.entries, 0),
        'batches', array(
          select json_build_object(
            'id', b.id, 'batchNo', b.batch_no, 'batchKey', b.batch_key, 'onHold', b.on_hold,
            'received', b.received_at is not null,
            'quantity', coalesce((
              select quantity from batch_levels
              where company_id = company and batch_id = b.id and site_id = w."siteId"), 0))
          from (
            select batch_id from batch_levels
            where w."allBatches" and company_id = company and product_id = w."productId" and site_id = w."siteId"
              and quantity > 0
            union
            select (select id from batches where company_id = company and product_id = w."productId" and batch_key = named)
            from unnest(w."batchKeys") named
          ) needed, lateral (select * from batches where company_id = company and id = needed.batch_id limit 1) b
          order by b.received_at, b.batch_key)))
      from json_to_recordset(wanted) as w("productId" uuid, "siteId" uuid, "batchKeys" text[], "allBatches" boolean)
      left join lateral (
        select * from stock_levels
        where company_id = company and product_id = w."productId" and site_id = w."siteId" limit 1) level on true);
  end $$`,
);

// Plans made while a company had few products walk all of them for each lookup, until statistics replace them.
const recountProducts = ownerFunction(
  'recount_products()',
  `returns void language plpgsql as $$ begin
    if ${may('products.manage')} then analyze (skip_locked) products (company_id, id); end if;
  end $$`,
);

export const stockAccess = [
  tableAccess(stockLevels, balances),
  tableAccess(batches, balances),
  tableAccess(batchLevels, balances),
  tableAccess(movementBatches, appendOnly),
  tableAccess(stockMovements, {
    ...appendOnly,
    insert: `${may('stock.post')} and by_id = ${CALLER.member} and (${atOwnSite('site_id')} or (${ARRIVING_TRANSFER}))`,
  }),
  lockStock,
  openStock,
  recountProducts,
];
