import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from './limits';
import { parseFrancs } from './money';

test('any price reads the same however it is grouped and labelled', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: LIMITS.priceXof }),
      fc.constantFrom('', ' ', '\u00a0', '\u202f', '.', ',', '’'),
      fc.constantFrom('', ',00', '.0'),
      fc.constantFrom('', 'F', ' F', ' FCFA', ' F CFA', ' francs', ' XOF'),
      (amount, mark, decimals, currency) => {
        const grouped = String(amount).replace(/\B(?=(\d{3})+$)/g, mark);
        expect(parseFrancs(` ${grouped}${decimals}${currency}`)).toBe(amount);
      },
    ),
  );
});

test.each([
  '',
  'F',
  '0',
  '-500',
  '(500)',
  '12,5',
  '1.50',
  '0,500',
  '1e3',
  '15 €',
  '500 ou 600',
  '1500 200',
  '10 000 001',
])('"%s" is not a price', (typed) => expect(parseFrancs(typed)).toBeUndefined());
