import type * as en from '../en/stock';
import type { Translation } from '../translation';

export const stock: Translation<typeof en.stock> = {
  search: 'उत्पाद खोजें',
  empty: 'अभी कोई स्टॉक नहीं',
  emptyHint: 'मौजूद माल दर्ज करने के लिए आवक दर्ज करें।',
  level: 'स्टॉक स्तर',
  onHand: 'मौजूद',
  onHold: 'रोका हुआ',
  available: 'उपलब्ध',
  availableHere: '{{quantity}} उपलब्ध',
  min: 'न्यूनतम',
  max: 'अधिकतम',
  noMax: 'कोई सीमा नहीं',
  editLimits: 'न्यूनतम और अधिकतम बदलें',
  states: {
    low: 'कम',
    normal: 'सामान्य',
    over: 'अधिक',
  },
  types: {
    in: 'आवक',
    out: 'जावक',
    adjust: 'समायोजन',
  },
  ledger: 'हाल की प्रविष्टियाँ',
  noMovements: 'यहाँ अभी कोई प्रविष्टि नहीं है।',
  balance: 'शेष {{quantity}}',
  movement: 'स्टॉक प्रविष्टि',
  type: 'प्रकार',
  what: 'कौन सा माल',
  details: 'विवरण',
  adjustHint: 'स्टॉक घटाने के लिए माइनस चिह्न लगाएँ।',
  reference: 'संदर्भ',
  batchNo: 'बैच नंबर',
};

export const stockProblems = {
  not_enough_stock: 'पर्याप्त स्टॉक नहीं है',
  not_zero: 'शून्य के अलावा कोई संख्या लिखें',
  dated_too_early: 'प्रविष्टि की तारीख अधिकतम {{days}} दिन पुरानी हो सकती है',
  dated_in_future: 'प्रविष्टि की तारीख भविष्य की नहीं हो सकती',
  already_reversed: 'इसे पहले ही उलटा जा चुका है',
  reversal_is_final: 'उलटी गई प्रविष्टि फिर नहीं उलटी जा सकती। नई प्रविष्टि दर्ज करें',
  reverse_by_voiding: 'यह डिस्पैच या उत्पादन प्रविष्टि का हिस्सा है। एडमिन उसे रद्द कर सकते हैं',
  use_dispatch: 'यह उत्पाद उसी ऑर्डर में है। इसके बजाय डिस्पैच दर्ज करें',
  level_changed: 'गिनती के दौरान स्टॉक बदल गया। गिनती जाँचें और फिर सहेजें',
  count_matches: 'गिनती स्टॉक से मेल खाती है, समायोजन की ज़रूरत नहीं',
  same_site: 'कोई दूसरी साइट चुनें',
  disposal_needs_out: 'केवल जावक ही स्क्रैप या रीवर्क हो सकती है, और समायोजन वापसी नहीं हो सकता',
  not_on_hold: 'यह बैच रोका हुआ नहीं है',
};
