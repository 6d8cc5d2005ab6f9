import { usePreferences } from '@furasira/app/src/context/preferences';
import type { Language } from '@furasira/contract/rules/accounts';

/** Keeps the page's `lang` true, and lets the screenshot run show any screen in another language. */
export function linkPageLanguage(): void {
  usePreferences.subscribe(({ language }) => (document.documentElement.lang = language));
  addEventListener('showlanguage', (event) =>
    usePreferences.setState({ language: (event as CustomEvent<Language>).detail }),
  );
}
