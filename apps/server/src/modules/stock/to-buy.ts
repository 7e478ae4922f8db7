import { quantityToBuy } from '@factory-ops/domain/stock/levels';
import type { ToBuyItem } from '@factory-ops/domain/stock/schemas';
import { sql } from 'drizzle-orm';

import { isListedLevel } from './levels';
import type { MemberContext } from '../../platform/context';
import { openOrderNeeds } from '../orders/materials';

type Row = Omit<ToBuyItem, 'quantity'> & { needed: number; min: number };

/** What open orders are short of, then what is below its min, over all sites. */
export async function listToBuy({ tx }: MemberContext): Promise<ToBuyItem[]> {
  const { rows } = await tx.execute<Row>(sql`
    with wanted as (
      select product_id, sum(needed) as needed, sum(shortage) as shortage, sum(available) as available,
        sum(min) as min, sum(below_min) as below_min
      from (
        select product_id, needed, shortage, 0 as available, 0 as min, 0 as below_min from ${openOrderNeeds} needs
        union all
        select product_id, 0, 0, on_hand - on_hold, min, greatest(min - on_hand, 0)
        from stock_levels join products on products.id = product_id where ${isListedLevel}
      ) facts group by product_id having sum(shortage + below_min) > 0)
    select product.id as "productId", product.name as "productName", product.unit,
      needed::float8, shortage::float8, available::float8, min::float8, below_min::float8 as "belowMin",
      last.supplier as "lastSupplier",
      last.supplier is null and (product.type = 'finished' or product.recipe_per is not null) as "madeHere"
    from wanted join products product on product.id = wanted.product_id
    left join lateral (
      select (select json_build_object('id', id, 'name', name, 'phone', phone) from partners where id = receipt.partner_id) as supplier
      from stock_movements receipt
      where receipt.product_id = product.id and receipt.type = 'in' and receipt.partner_id is not null
        and receipt.disposal is null and receipt.source_id is null and receipt.reverses_id is null
        and not exists (select from stock_movements later where later.reverses_id = receipt.id)
      order by receipt.at desc limit 1) last on true
    order by shortage > 0 desc, product.name_key`);
  return rows.map(({ needed, min, ...item }) => ({
    ...item,
    quantity: quantityToBuy({ ...item, needed, min }),
  }));
}
