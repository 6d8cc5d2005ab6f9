import { lineKey } from '@furasira/contract/rules/quotes';
import { expect, test } from 'vitest';
import { applyEdits } from './line-edits';

const doliprane = { name: 'Doliprane', dose: '500 mg', qty: 2, sure: true };
const scrawl = { name: 'Balemho', dose: '', qty: 1, sure: false };

test('a late reading neither overwrites nor repeats a typed line', () => {
  const typed = { ...doliprane, name: 'DOLIPRANE', qty: 5 };
  expect(applyEdits([doliprane, scrawl], { typed })).toMatchObject([scrawl, typed]);
});

test('an edit keeps its place and outlives the reading; a removed line stays removed', () => {
  const edits = { [lineKey(scrawl)]: { ...scrawl, name: 'Balembo', sure: true } };
  expect(applyEdits([scrawl, doliprane], edits).map(({ name }) => name)).toEqual(['Balembo', 'Doliprane']);
  expect(applyEdits([], edits)).toMatchObject([{ name: 'Balembo' }]);
  expect(applyEdits([doliprane], { [lineKey(doliprane)]: null })).toEqual([]);
});

test('a line left to the pharmacist is settled but still unsure', () => {
  expect(applyEdits([scrawl], {})).toMatchObject([{ settled: false }]);
  expect(applyEdits([scrawl], { [lineKey(scrawl)]: scrawl })).toMatchObject([{ settled: true, sure: false }]);
});
