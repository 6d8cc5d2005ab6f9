import fc from 'fast-check';
import { expect, test } from 'vitest';
import { interpret } from './interpret';

test.each([
  ['Je cherche du PARACÉTAMOL 500, s’il vous plaît', ['paracetamol', '500']],
  ['I need some amoxicillin please', ['amoxicillin']],
  ['N b’a fɛ ka Doliprane san', ['doliprane']],
  ['de la vitamine A', ['vitamine', 'a']],
])('%j names a medicine', (sentence, words) => {
  expect(interpret(sentence)).toEqual({ asksWhen: false, aboutDoctors: false, words });
});

test('"when" is heard in each language, anywhere in a sentence', () => {
  const when = fc.constantFrom('quand', 'Quand ?', 'WHEN', 'tuma jumɛn', 'waati jumɛn', 'touma djoumène');
  const rest = fc.constantFrom(
    'je peux voir le docteur Sangaré',
    'is Dr. Sangaré free',
    'n bɛ se ka dɔgɔtɔrɔ Sangaré sɔrɔ',
  );
  fc.assert(
    fc.property(when, rest, fc.boolean(), (word, others, first) => {
      expect(interpret(first ? `${word} ${others}` : `${others} ${word}`)).toEqual({
        asksWhen: true,
        aboutDoctors: true,
        words: ['sangare'],
      });
    }),
  );
});
