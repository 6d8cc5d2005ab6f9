import { expect, test } from 'vitest';
import { vaccineCard, vaccineOf } from './vaccines';

test('a card counts doses however they were typed, and dates the visits from the birth', () => {
  const card = vaccineCard('2027-01-27', ['bcg', 'VPO0', 'penta-1', 'Grippe'], new Date('2027-04-01'));
  expect(card.map(({ dueOn, status }) => [dueOn, status])).toEqual([
    ['2027-01-27', 'done'],
    ['2027-03-10', 'due'],
    ['2027-04-07', 'ahead'],
    ['2027-05-05', 'ahead'],
    ['2027-10-27', 'ahead'],
    ['2028-01-27', 'ahead'],
  ]);
  expect(card[1]?.missing).toEqual(['VPO 1', 'Pneumo 1', 'Rota 1']);
});

test('only a name of the schedule is recognised', () => {
  expect(['PENTA 3', 'var2', 'Varicelle'].map(vaccineOf)).toEqual(['Penta', 'VAR', undefined]);
});
