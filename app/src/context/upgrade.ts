import { hasPerk, type Perk } from '@furasira/contract/rules/tiers';
import { create } from 'zustand';
import { useAccount } from '../services/account';

interface Upgrade {
  open: boolean;
  perk: Perk;
  /** What the user was doing when the lock stopped them. */
  resume?: (() => void) | undefined;
}

export const useUpgrade = create<Upgrade>(() => ({ open: false, perk: 'prices' }));

export function usePerk(perk: Perk): { has: boolean; unlock: (then?: () => void) => void } {
  const has = hasPerk(useAccount().tier, perk);
  return {
    has,
    unlock: (then) => (has ? then?.() : useUpgrade.setState({ open: true, perk, resume: then })),
  };
}
