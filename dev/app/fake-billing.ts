import type { Billing } from '@furasira/app/src/device/billing';
import { formatFrancs } from '@furasira/app/src/i18n/format';

interface FakeStore {
  mood: 'selling' | 'refusing' | 'unreachable';
  receipts: string[];
}

const store: FakeStore = { mood: 'selling', receipts: [] };
// Tests, and anyone at the browser's console, set its mood.
Object.assign(globalThis, { fakeStore: store });

function answer<Value>(value: () => Value): Promise<Value> {
  return store.mood === 'unreachable'
    ? Promise.reject(new Error('The store is unreachable'))
    : Promise.resolve(value());
}

export const fakeBilling: Billing = {
  getPrices: () =>
    answer(() => ({ freemium: formatFrancs(500), premium: formatFrancs(2500), vip: formatFrancs(12_000) })),
  restore: () => answer(() => store.receipts),
  buy: (tier) =>
    answer(() => {
      if (store.mood === 'refusing') return undefined;
      store.receipts.push(`paid:${tier}:${Math.random()}`);
      return store.receipts.at(-1);
    }),
};
