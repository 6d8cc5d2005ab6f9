import { expect, test } from 'vitest';
import { i18n } from './index';
import type { Message, Messages } from './message';
import { messagesByArea } from './messages/index';

// Names, and one bare placeholder.
const SAME_IN_FRENCH_AND_BAMBARA = [
  'places.mapCredit',
  'prescriptions.asRead',
  'records.pdf',
  'subscriptions.freemium',
  'subscriptions.premium',
  'subscriptions.vip',
];

function keysWhere(holds: (message: Message) => boolean) {
  return Object.entries<Messages>(messagesByArea).flatMap(([area, table]) =>
    Object.entries(table).flatMap(([key, message]) => (holds(message) ? [`${area}.${key}`] : [])),
  );
}

/** The placeholders of a text's singular, then those of its plural. */
function placeholdersOf(text: Message['fr']) {
  const forms = typeof text === 'string' ? [text, text] : text;
  return forms.map((form) => [...new Set(form.match(/{{.*?}}/g))].sort().join(''));
}

test('every message has the same placeholders in the three languages', () => {
  expect(keysWhere(({ fr, en }) => placeholdersOf(fr).join() !== placeholdersOf(en).join())).toEqual([]);
  // Bambara's single form may follow either of the French ones.
  expect(
    keysWhere(({ fr, bm }) => !placeholdersOf(fr).some((form) => placeholdersOf(bm).includes(form))),
  ).toEqual([]);
});

test('no French is left in place of Bambara', () => {
  expect(keysWhere(({ fr, bm }) => [fr].flat().includes(bm))).toEqual(SAME_IN_FRENCH_AND_BAMBARA);
});

test('French punctuation stays with its word, and what users typed is left as it is', () => {
  const t = i18n.getFixedT('fr');
  expect(t('slots.when')).toBe('Quand\u00a0?');
  expect(t('home.sayWhat')).toContain('«\u00a0quand\u00a0»');
  expect(t('family.for', { name: 'Awa !' })).toBe('Pour\u00a0: Awa !');
});
