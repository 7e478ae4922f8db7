export const pickers = {
  product: 'Product',
  site: 'Site',
  order: 'Order',
  person: 'Person',
  partner: {
    customer: 'Customer',
    supplier: 'Supplier',
    both: 'Partner',
  },
  addNew: 'Add new',
  addNamed: 'Add “{{name}}”',
  none: 'None',
  empty: 'Nothing here yet',
  newProduct: 'New product',
  productType: 'Type',
  productTypes: {
    raw: 'Raw',
    semi_finished: 'Semi-finished',
    finished: 'Finished',
  },
  unit: 'Unit',
};
