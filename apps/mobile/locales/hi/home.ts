import type * as en from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof en.home> = {
  greeting: 'नमस्ते, {{name}}',
  figures: 'मुख्य आँकड़े',
  openOrders: 'चालू ऑर्डर',
  lowStock: 'कम स्टॉक',
  instrumentsDue: 'कैलिब्रेशन बाकी',
  myOpenTasks: 'मेरे बाकी काम',
};
