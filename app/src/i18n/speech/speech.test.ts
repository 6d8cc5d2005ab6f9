import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatFrancs, spellOut } from '../format';
import { bambaraNumber, bambaraPrice } from './bambara-numbers';
import { spokenForm } from './spoken-form';

const inBambara = (text: string) => spokenForm(text, 'bm', ['fr-FR', 'bm-ML']).text;

test.each([
  [25, 'duuru'],
  [75, 'tan ni duuru'],
  [100, 'mugan'],
  [500, 'kɛmɛ'],
  [2500, 'kɛmɛ duuru'],
  [5000, 'waa kelen'],
  [100_000, 'waa mugan'],
  [9150, 'waa kelen ni kɛmɛ segin ni bisaba'],
  [502, 'kɛmɛ ani sefawari fila'],
])('%i F is spoken as dɔrɔmɛ %s', (francs, words) => {
  expect(inBambara(formatFrancs(francs))).toBe(`dɔrɔmɛ ${words}`);
});

test('no two numbers sound alike', () => {
  const spoken = Array.from({ length: 120_000 }, (_, value) => bambaraNumber(value));
  expect(new Set(spoken).size).toBe(spoken.length);
});

test('an amount is found whole in a sentence, even after another figure', () => {
  fc.assert(
    fc.property(fc.nat(50_000_000), (francs) => {
      expect(inBambara(`Faramasi 3 ${formatFrancs(francs)}.`)).toBe(`Faramasi saba ${bambaraPrice(francs)}.`);
      expect(spokenForm(`Payer ${formatFrancs(francs)}`, 'fr', []).text).toBe(`Payer ${francs} francs`);
    }),
  );
});

test('codes, distances and hours are spoken in Bambara', () => {
  expect(inBambara(spellOut('7305'))).toBe('wolonfila, saba, fu, duuru');
  expect(inBambara('0,6\u00a0km · 2,8\u00a0km')).toBe('mɛtɛrɛ kɛmɛ wɔɔrɔ, kilomɛtɛrɛ saba');
  expect(inBambara('10:30')).toBe('nɛgɛ kanɲɛ tan ani miniti bisaba');
});

test('without a Bambara voice, the French one gets the sounds, and French names as they are', () => {
  expect(
    spokenForm(`Furasansɛbɛn ci joona, Pharmacie Karités: ${formatFrancs(40)}`, 'bm', ['fr-FR']),
  ).toEqual({
    text: 'fourassansèbène tchi djona, pharmacie karités: doromè séguine',
    voice: 'fr-FR',
  });
});
