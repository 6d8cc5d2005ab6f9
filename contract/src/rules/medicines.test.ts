import fc from 'fast-check';
import { expect, it } from 'vitest';
import { normaliseStrength, readStrength, strengthFits } from './medicines';

const fits = (written: string, product: string) => strengthFits(readStrength(written), readStrength(product));

it.each([
  ['500MG', '500mg'],
  ['0,5 g', '500mg'],
  ['1 000 mg', '1000mg'],
  ['20/120 mg', '20mg/120mg'],
  ['1g + 125 mg', '1000mg/125mg'],
  ['80 mg/ mL', '80mg/1ml'],
  ['100 µg', '0.1mg'],
  ['100 microgrammes', '0.1mg'],
  ['2,4 MUI', '2400000ui'],
  ['2 400 000 UI', '2400000ui'],
  ['0,3 %', '0.3%'],
  ['forte', ''],
])('reads %s as %s', (text, normal) => {
  expect(normaliseStrength(text)).toBe(normal);
});

it.each([
  ['1000', '1 g', true],
  ['100', '100 µg', true],
  ['400 mg', '400 mg/4 ml', true],
  ['250/5 ml', '250 mg/5 ml', true],
  ['100 mg', '100 µg', false],
  ['20 mg', '20 mg/120 mg', false],
  ['250 mg/5 ml', '250 mg', false],
  ['2 %', '2 mg', false],
  ['500 mg', '', false],
])('%s names %s: %s', (written, product, named) => {
  expect(fits(written, product)).toBe(named);
});

it('takes milligrams and grams for the same strength only when they are', () => {
  const milligrams = fc.integer({ min: 1, max: 5000 });
  fc.assert(
    fc.property(milligrams, milligrams, (one, other) => {
      const inGrams = `${String(one / 1000).replace('.', ',')} g`;
      expect(fits(inGrams, `${one}mg`)).toBe(true);
      expect(fits(inGrams, `${other}mg`)).toBe(one === other);
    }),
  );
});
