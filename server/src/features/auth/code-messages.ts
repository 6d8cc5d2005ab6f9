import type { Language } from '@furasira/contract/rules/accounts';

export const codeMessages: Record<Language, (code: string) => { subject: string; text: string }> = {
  fr: (code) => ({
    subject: 'Votre code Furasira',
    text: `Votre code Furasira : ${code}. Il est valable 10 minutes. Ne le donnez à personne.`,
  }),
  bm: (code) => ({
    subject: 'I ka Furasira kɔdi',
    text: `I ka Furasira kɔdi: ${code} (miniti 10). Kana a di mɔgɔ si ma.`,
  }),
  en: (code) => ({
    subject: 'Your Furasira code',
    text: `Your Furasira code: ${code}. It works for 10 minutes. Do not give it to anyone.`,
  }),
};
