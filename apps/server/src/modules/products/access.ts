import { products, recipeMaterials } from './tables';
import { CALLER, narrowView, readAndManage, tableAccess } from '../../platform/database/policies';

const ON_THE_CUSTOMERS_ORDER = `exists (
  select from order_lines l join orders o on (o.company_id, o.id) = (l.company_id, l.order_id)
  where l.company_id = products.company_id and l.product_id = products.id
    and o.customer_id = ${CALLER.customer} and o.status <> 'draft')`;

const rules = readAndManage('products.read', 'products.manage');

export const productAccess = [
  tableAccess(products, rules),
  tableAccess(recipeMaterials, rules),
  // The stock reports name every product, so only a viewer tied to a customer sees fewer.
  narrowView(
    'product_names',
    'id, name, name_key, code, unit',
    products,
    `${CALLER.customer} is null or ${ON_THE_CUSTOMERS_ORDER}`,
  ),
];
