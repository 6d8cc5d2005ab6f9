import type { Point } from '@furasira/contract/rules/geo';
import { hasPerk, type Perk, type Tier } from '@furasira/contract/rules/tiers';
import type { MaskedPharmacy } from '@furasira/contract/schemas';
import type { Caller } from '../../platform/caller';
import { Refusal } from '../../platform/refusal';

export function requirePerk({ tier }: Caller, perk: Perk): void {
  if (!hasPerk(tier, perk)) throw new Refusal('upgrade_needed', { perk });
}

/** What a tier may know of a pharmacy before paying it. `number` is the 3 of "Pharmacy 3". */
export function maskPharmacy(
  tier: Tier,
  pharmacy: Point & { id: string; name: string; number: number; distanceKm: number },
): MaskedPharmacy {
  const { id, number, name, lat, lng, distanceKm } = pharmacy;
  return {
    id,
    number,
    distanceKm: Math.round(distanceKm * 10) / 10,
    name: hasPerk(tier, 'pharmacyNames') ? name : undefined,
    position: hasPerk(tier, 'pharmacyLocations') ? { lat, lng } : undefined,
  };
}

/** A price while browsing. Quotes and orders always show theirs. */
export function maskPrice(tier: Tier, priceXof: number): number | undefined {
  return hasPerk(tier, 'prices') ? priceXof : undefined;
}
