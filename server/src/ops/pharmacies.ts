import { isInMali } from '@furasira/contract/rules/places';
import { fold } from '@furasira/contract/rules/text';
import { parsePhone } from '../features/auth/identifier';
import { openRegister, type Listing, type Pharmacy } from '../features/pharmacies/register';
import { districtAt } from '../features/places/districts';
import type { Db } from '../platform/database/connect';
import { operate } from './operate';
import { parseDegrees, requireName } from './typed-values';

type TypedPharmacy = Record<'name' | 'lat' | 'lng', string> &
  Partial<Record<'id' | 'phone' | 'district', string>>;

export function readListing(typed: TypedPharmacy): Listing {
  const name = requireName(typed.name);
  const [lat, lng] = [typed.lat, typed.lng].map(parseDegrees);
  if (lat === undefined || lng === undefined || !isInMali({ lat, lng })) {
    throw new Error(
      `latitude "${typed.lat}" and longitude "${typed.lng}" are not a place in Mali (Bamako is at 12.64 and -8.0)`,
    );
  }

  const phone = typed.phone ? parsePhone(typed.phone) : null;
  if (phone === undefined) throw new Error(`"${typed.phone}" is not one phone number of 8 digits`);

  return {
    name,
    lat,
    lng,
    phone,
    sourceRef: typed.id || null,
    district: typed.district || districtAt({ lat, lng }),
  };
}

export function describePharmacy({ publicNumber, name, district }: Pharmacy): string {
  return `pharmacy ${publicNumber} (${name}, ${district})`;
}

/** Finds a pharmacy by its number, its id, the id that it was imported with, or its name. */
export async function loadPharmacyFinder(db: Db): Promise<(typed: string) => Pharmacy> {
  const byHandle = new Map<string, Set<Pharmacy>>();
  for (const pharmacy of await db.selectFrom('pharmacies').selectAll().orderBy('publicNumber').execute()) {
    const { id, publicNumber, sourceRef, name } = pharmacy;
    for (const handle of [id, String(publicNumber), sourceRef ?? id, name].map(fold))
      byHandle.set(handle, (byHandle.get(handle) ?? new Set<Pharmacy>()).add(pharmacy));
  }

  return (typed) => {
    const found = [...(byHandle.get(fold(typed)) ?? [])];
    if (!found[0]) throw new Error(`no pharmacy is known as "${typed}": see "list pharmacies"`);
    if (found.length > 1) throw new Error(`"${typed}" could be ${found.map(describePharmacy).join(' or ')}`);
    return found[0];
  };
}

export function addPharmacy(typed: TypedPharmacy): Promise<void> {
  const listing = readListing(typed);
  return operate(async (tx) => {
    const register = await openRegister(tx);
    const { pharmacy, effect } = await register(listing);
    return `${effect === 'added' ? 'Added' : 'Already known as'} ${describePharmacy(pharmacy)}, id ${pharmacy.id}`;
  });
}

export function listPharmacies(words = ''): Promise<void> {
  return operate(async ({ db }) => {
    const pharmacies = await db.selectFrom('pharmacies').selectAll().orderBy('publicNumber').execute();
    const lines = pharmacies
      .filter(({ name, district }) => fold(`${name} ${district}`).includes(fold(words)))
      .map(({ publicNumber, id, name, district, phone }) =>
        [publicNumber, id, name, district, phone].join('\t'),
      );
    return lines.join('\n') || 'No pharmacy found.';
  });
}
