import type * as en from '../en/products';
import type { Translation } from '../translation';

export const products: Translation<typeof en.products> = {
  one: 'प्रोडक्ट',
  newTitle: 'नया प्रोडक्ट',
  editTitle: 'प्रोडक्ट बदलें',
  search: 'प्रोडक्ट खोजें',
  empty: 'अभी कोई प्रोडक्ट नहीं',
  emptyHint: 'खरीदा जाने वाला माल और बनने वाले प्रोडक्ट जोड़ें।',
  code: 'कोड',
  category: 'श्रेणी',
  description: 'विवरण',
  testParams: 'टेस्टिंग पैरामीटर',
  specParams: 'स्पेसिफिकेशन',
  addTestParam: 'टेस्टिंग पैरामीटर जोड़ें',
  addSpecParam: 'स्पेसिफिकेशन जोड़ें',
  specName: 'स्पेसिफिकेशन',
  specValue: 'मान',
  paramKind: 'किस रूप में दर्ज हो',
  paramKinds: {
    number: 'संख्या',
    check: 'ठीक / ठीक नहीं',
  },
  paramUnit: 'माप की इकाई',
  min: 'न्यूनतम',
  max: 'अधिकतम',
  mayBeSkipped: 'बिना टेस्ट छोड़ा जा सकता है',
  recipe: 'रेसिपी',
  recipeFor: '{{quantity}} के लिए माल',
  recipeMakes: 'इस माल से बनता है',
  material: 'माल',
  addMaterial: 'माल जोड़ें',
  deleteTitle: '{{name}} को हटाएँ?',
  deleteMessage: 'इसे वापस नहीं लाया जा सकता। इस्तेमाल हो रहा प्रोडक्ट केवल आर्काइव हो सकता है।',
};

export const productProblems = {
  product_code_taken: 'यह कोड दूसरे प्रोडक्ट का है',
  product_in_use: 'यह प्रोडक्ट ऑर्डर, स्टॉक या टेस्ट में है, इसलिए हट नहीं सकता। इसे आर्काइव करें',
  unit_in_use: 'स्टॉक, ऑर्डर या रेसिपी में इस्तेमाल के बाद इकाई नहीं बदल सकती',
  recipe_uses_itself: 'प्रोडक्ट खुद अपना माल नहीं हो सकता',
};
