import { create } from 'zustand';
import type { Vault } from '../services/vault';

/** Something the account keeps on the phone across restarts, such as a draft or a cart. It is JSON, and encrypted. */
export interface StoredValue<Value> {
  get: () => Value;
  /** Resolves once it would survive the app being killed. */
  set: (value: Value) => Promise<void>;
}

const VAULT_ITEM = 'values';

const useValues = create<{ values: Record<string, unknown>; vault?: Vault | undefined }>(() => ({
  values: {},
}));

export async function loadStoredValues(vault: Vault | undefined): Promise<void> {
  const saved = await vault?.getItem(VAULT_ITEM);
  useValues.setState({ vault, values: JSON.parse(saved ?? '{}') as Record<string, unknown> });
}

export function storedValue<Value>(name: string, initial: Value): StoredValue<Value> {
  return {
    get: () => (useValues.getState().values[name] as Value | undefined) ?? initial,
    async set(value) {
      useValues.setState(({ values }) => ({ values: { ...values, [name]: value } }));
      const { vault, values } = useValues.getState();
      await vault?.setItem(VAULT_ITEM, JSON.stringify(values));
    },
  };
}

export function useStored<Value>(stored: StoredValue<Value>): Value {
  return useValues(stored.get);
}
