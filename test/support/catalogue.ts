import { matchMedicines } from '@furasira/server/features/catalogue/match-medicine';
import type { TestServer } from './server';

/** A product of the catalogue, by a label such as "Doliprane 500 mg". */
export async function medicineNamed({ db }: Pick<TestServer, 'db'>, name: string) {
  const [medicine] = await matchMedicines(db, { name });
  if (!medicine) throw new Error(`The catalogue has no ${name}`);
  return medicine;
}
