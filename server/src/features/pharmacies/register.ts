import { isDeepStrictEqual } from 'node:util';
import { distanceKm } from '@furasira/contract/rules/geo';
import type { ImportEffect } from '@furasira/contract/rules/pharmacies';
import { fold } from '@furasira/contract/rules/text';
import type { Selectable } from 'kysely';
import { takeTurn } from '../../platform/database/lock';
import type { DB } from '../../platform/database/tables';
import type { Tx } from '../../platform/transaction';

const SAME_PLACE_KM = 0.2;

export type Pharmacy = Selectable<DB['pharmacies']>;
export type Listing = Omit<Pharmacy, 'id' | 'publicNumber'>;

/** `clash`: the listing's id belongs to a pharmacy with another name in another place, which is left as it is. */
export type Register = (listing: Listing) => Promise<{ pharmacy: Pharmacy; effect: ImportEffect | 'clash' }>;

export async function changePharmacy(tx: Tx, id: string, changes: Partial<Listing>): Promise<void> {
  await tx.db.updateTable('pharmacies').set(changes).where('id', '=', id).execute();
  tx.announce('pharmacy', `pharmacy:${id}`);
}

const sameName = (one: Listing, other: Listing): boolean => fold(one.name) === fold(other.name);
const samePlace = (one: Listing, other: Listing): boolean => distanceKm(one, other) <= SAME_PLACE_KM;

function findListed(known: Pharmacy[], listing: Listing): Pharmacy | undefined {
  const { sourceRef } = listing;
  return (
    known.find((pharmacy) => sourceRef && pharmacy.sourceRef === sourceRef) ??
    known.find(
      (pharmacy) =>
        !(sourceRef && pharmacy.sourceRef) && samePlace(pharmacy, listing) && sameName(pharmacy, listing),
    )
  );
}

/** A blank erases nothing, and staff know their own pin and phone better than a list does. */
function merge(pharmacy: Pharmacy, listing: Listing, staffed: boolean): Listing {
  const [trusted, other] = staffed ? [pharmacy, listing] : [listing, pharmacy];
  const { lat, lng, district, phone } = trusted;
  return {
    name: listing.name,
    sourceRef: listing.sourceRef ?? pharmacy.sourceRef,
    lat,
    lng,
    district,
    phone: phone ?? other.phone,
  };
}

/** Adds each pharmacy listed, or updates the one with that id, or with that name in that place. */
export async function openRegister(tx: Tx): Promise<Register> {
  await takeTurn(tx, 'register of pharmacies');
  const known = await tx.db.selectFrom('pharmacies').selectAll().execute();
  const staff = await tx.db
    .selectFrom('users')
    .select('pharmacyId')
    .where('pharmacyId', 'is not', null)
    .execute();
  const staffed = new Set(staff.map(({ pharmacyId }) => pharmacyId));

  return async (listing) => {
    const pharmacy = findListed(known, listing);
    if (!pharmacy) {
      const added = await tx.db
        .insertInto('pharmacies')
        .values(listing)
        .returningAll()
        .executeTakeFirstOrThrow();
      known.push(added);
      return { pharmacy: added, effect: 'added' };
    }
    if (!sameName(pharmacy, listing) && !samePlace(pharmacy, listing)) return { pharmacy, effect: 'clash' };

    const merged = merge(pharmacy, listing, staffed.has(pharmacy.id));
    if (isDeepStrictEqual({ ...pharmacy }, { ...pharmacy, ...merged }))
      return { pharmacy, effect: 'unchanged' };
    await changePharmacy(tx, pharmacy.id, merged);
    return { pharmacy: Object.assign(pharmacy, merged), effect: 'changed' };
  };
}
