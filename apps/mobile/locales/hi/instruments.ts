import type * as en from '../en/instruments';
import type { Translation } from '../translation';

export const instruments: Translation<typeof en.instruments> = {
  reminderTitle: 'कैलिब्रेशन बाकी है: {{name}}',
  reminderBody: '{{site}} पर {{serial}} की तारीख {{date}} है',
};
