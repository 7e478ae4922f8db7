import { t } from 'i18next';

import type { Question } from '../ask';

export function discardQuestion(): Question {
  return {
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirm: t('common.discard'),
    cancel: t('common.keepEditing'),
    danger: true,
  };
}
