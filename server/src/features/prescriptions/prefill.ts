import type { Medicine } from '@furasira/contract/routes/catalogue';
import type {
  LineToQuote,
  QuoteLine,
  RequestLine,
  StockedProduct,
} from '@furasira/contract/routes/prescriptions';
import { LIMITS } from '@furasira/contract/rules/limits';
import { DOSE_LENGTH } from '@furasira/contract/rules/medicines';
import { pharmacyOf } from '../../platform/caller';
import type { Db } from '../../platform/database/connect';
import { endpoint } from '../../platform/http/endpoint';
import { equivalentsOf } from '../catalogue/equivalents';
import { matchMedicines } from '../catalogue/match-medicine';

/** Those that are on the shelf, in the order given. */
async function inStock(db: Db, pharmacyId: string, medicines: Medicine[]): Promise<StockedProduct[]> {
  if (medicines.length === 0) return [];
  const shelf = await db
    .selectFrom('stock')
    .select(['medicineId', 'priceXof'])
    .where((eb) => eb.and({ pharmacyId, available: true }))
    .where((eb) => eb('medicineId', '=', eb.fn.any(eb.val(medicines.map(({ id }) => id)))))
    .execute();
  // An imported name can be longer than a line may be.
  return medicines.flatMap(({ id, name, strength, pack }) =>
    shelf
      .filter(({ medicineId }) => medicineId === id)
      .map((stocked) => ({
        ...stocked,
        name: name.slice(0, LIMITS.nameLength),
        dose: strength.slice(0, DOSE_LENGTH),
        pack,
      })),
  );
}

/**
 * A line in stock is priced, and one out of stock is missing: an equivalent is only ever the pharmacist's choice.
 * One that the catalogue does not know is left without a price, for the pharmacist to settle.
 */
export async function fillFromStock(
  db: Db,
  pharmacyId: string,
  prescribed: RequestLine,
): Promise<LineToQuote> {
  const { name, dose, qty } = prescribed;
  const named = await matchMedicines(db, { name, dose });
  const alike = named[0] ? await equivalentsOf(db, named[0].id) : [];
  const candidates = new Map([...named, ...alike].map((medicine) => [medicine.id, medicine]));
  const stocked = await inStock(db, pharmacyId, [...candidates.values()]);
  const product = stocked.find(({ medicineId }) => named.some(({ id }) => id === medicineId));

  const answer: QuoteLine = product
    ? { ...product, qty, availability: 'available' }
    : { name, dose, qty, priceXof: 0, availability: named.length > 0 ? 'missing' : 'available' };
  return { prescribed, product, equivalents: stocked.filter((other) => other !== product), answer };
}

export const lookUpLine = endpoint('POST /quote-requests/look-up', ({ db }, { caller, body }) =>
  fillFromStock(db, pharmacyOf(caller), { ...body, sure: true }),
);
