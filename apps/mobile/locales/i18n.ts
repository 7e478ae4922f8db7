import { isProblemCode, type Problem } from '@factory-ops/domain/common/problems';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language under its own name, so that it can be found by someone who reads no other. */
export const LANGUAGES = { en: 'English', hi: 'हिन्दी' } as const;
export type Language = keyof typeof LANGUAGES;

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React draws strings as text, so escaping would show its entities.
  interpolation: { escapeValue: false },
});

export async function applyLanguage(language: Language): Promise<void> {
  if (language === 'hi') i18next.addResourceBundle('hi', 'translation', (await import('./hi')).hi);
  if (language !== i18next.language) await i18next.changeLanguage(language);
}

/** A problem in the user's language. A newer server may send a code that this app lacks, with its English text. */
export function describeProblem({ code, params, message }: Problem & { message?: string }): string {
  const translate = i18next.t as (key: string, options: object) => string;
  return isProblemCode(code) ? translate(`problems.${code}`, { replace: params ?? {} }) : (message ?? code);
}
