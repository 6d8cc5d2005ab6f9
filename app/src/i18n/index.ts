import 'intl-pluralrules';
import type { Language } from '@furasira/contract/rules/accounts';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Messages } from './message';
import { messagesByArea } from './messages/index';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: {
        [Area in keyof typeof messagesByArea]: Record<keyof (typeof messagesByArea)[Area], string>;
      };
    };
  }
}

/** French sets these marks off with a space, which must not let them wrap alone onto a line. */
function bindPunctuation(text: string): string {
  return text.replace(/ ([?!:;»])/g, '\u00a0$1').replace(/« /g, '«\u00a0');
}

function textsIn(language: Language): Record<string, string> {
  const texts: Record<string, string> = {};
  for (const [area, table] of Object.entries<Messages>(messagesByArea)) {
    for (const [key, { [language]: text }] of Object.entries(table)) {
      if (typeof text === 'string') texts[`${area}.${key}`] = bindPunctuation(text);
      else {
        texts[`${area}.${key}_one`] = bindPunctuation(text[0]);
        texts[`${area}.${key}`] = bindPunctuation(text[1]);
      }
    }
  }
  return texts;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'fr',
  resources: { fr: { translation: textsIn('fr') } },
  keySeparator: false,
  interpolation: { escapeValue: false },
  initAsync: false,
});

export function showLanguage(language: Language): void {
  if (language === i18n.language) return;
  i18n.addResourceBundle(language, 'translation', textsIn(language));
  void i18n.changeLanguage(language);
}
