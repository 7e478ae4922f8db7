import type * as en from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof en.home> = {
  greeting: 'नमस्ते, {{name}}',
};
