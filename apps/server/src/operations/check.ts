import { filesByCompany, takeInventory } from '../modules/storage/inventory';
import type { Services } from '../platform/context';
import { SNAPSHOT } from '../platform/database/catalogue';

/** Each finds where a kept total differs from the rows that it sums. */
const TOTALS = [
  `select format('Stock of product %s at site %s is %s, but its ledger adds up to %s', product_id, site_id, coalesce(on_hand, 0), coalesce(total, 0)) as fault
   from stock_levels full join (
     select company_id, product_id, site_id, sum(change) as total from stock_movements group by 1, 2, 3
   ) ledger using (company_id, product_id, site_id)
   where coalesce(on_hand, 0) <> coalesce(total, 0)`,

  `select format('Batch %s at site %s holds %s, but its ledger adds up to %s', batch_id, site_id, coalesce(quantity, 0), coalesce(total, 0)) as fault
   from batch_levels full join (
     select m.company_id, batch_id, site_id, sum(b.change) as total
     from movement_batches b join stock_movements m on (m.company_id, m.id) = (b.company_id, b.movement_id) group by 1, 2, 3
   ) ledger using (company_id, batch_id, site_id)
   where coalesce(quantity, 0) <> coalesce(total, 0)`,

  `select format('Product %s at site %s has %s on hold, but its held batches add up to %s', product_id, site_id, on_hold, coalesce(total, 0)) as fault
   from stock_levels left join (
     select l.company_id, l.product_id, site_id, sum(quantity) as total
     from batch_levels l join batches b on (b.company_id, b.id) = (l.company_id, l.batch_id) where b.on_hold group by 1, 2, 3
   ) held using (company_id, product_id, site_id)
   where on_hold <> coalesce(total, 0)`,

  `select format('Company %s is counted as using %s bytes, but its files add up to %s', company_id, coalesce(bytes, 0), coalesce(total, 0)) as fault
   from storage_use full join (select company_id, sum(size_bytes) as total from files group by 1) stored using (company_id)
   where coalesce(bytes, 0) <> coalesce(total, 0)`,
];

/** A line for each thing that is wrong with the data. It changes nothing. */
export async function findFaults(services: Services): Promise<string[]> {
  const faults: string[][] = [];
  for (const query of TOTALS) {
    const { rows } = await services.database.transaction(
      (tx) => tx.execute<{ fault: string }>(query),
      SNAPSHOT,
    );
    faults.push(rows.map(({ fault }) => fault));
  }
  for await (const company of filesByCompany(services)) {
    const { lost } = await takeInventory(services.files, company);
    faults.push(lost.map((key) => `File ${key} is missing from the store, or has the wrong size`));
  }
  return faults.flat();
}
