import type * as en from '../en/pickers';
import type { Translation } from '../translation';

export const pickers: Translation<typeof en.pickers> = {
  product: 'प्रोडक्ट',
  site: 'साइट',
  order: 'ऑर्डर',
  person: 'व्यक्ति',
  partner: {
    customer: 'ग्राहक',
    supplier: 'सप्लायर',
    both: 'पार्टी',
  },
  addNew: 'नया जोड़ें',
  addNamed: '“{{name}}” जोड़ें',
  none: 'कोई नहीं',
  empty: 'अभी यहाँ कुछ नहीं है',
  newProduct: 'नया प्रोडक्ट',
  productType: 'प्रकार',
  productTypes: {
    raw: 'कच्चा माल',
    semi_finished: 'अधबना माल',
    finished: 'तैयार माल',
  },
  unit: 'इकाई',
};
