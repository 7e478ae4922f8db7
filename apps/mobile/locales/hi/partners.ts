import type * as en from '../en/partners';
import type { Translation } from '../translation';

export const partners: Translation<typeof en.partners> = {
  search: 'नाम, फ़ोन या GSTIN खोजें',
  types: {
    customer: 'ग्राहक',
    supplier: 'सप्लायर',
    both: 'दोनों',
  },
  customers: 'ग्राहक',
  suppliers: 'सप्लायर',
  empty: 'अभी कोई पार्टी नहीं',
  emptyHint: 'जिनसे माल लेते हैं और जिनके लिए बनाते हैं, उन्हें जोड़ें।',
  one: 'पार्टी',
  newTitle: 'नई पार्टी',
  editTitle: 'पार्टी बदलें',
  who: 'कारोबार',
  reach: 'संपर्क',
  type: 'प्रकार',
  contact: 'संपर्क व्यक्ति',
  phone: 'फ़ोन',
  gstin: 'GSTIN',
  address: 'पता',
  materials: 'माल',
  materialsHint: 'कॉमा लगाकर अलग करें।',
  call: '{{phone}} पर कॉल करें',
  deleteTitle: '{{name}} को हटाएँ?',
  deleteMessage: 'जो पार्टी ऑर्डर, स्टॉक या टेस्ट में दर्ज है, वह हटने के बजाय आर्काइव होगी।',
};
