import type { Medicine } from '@furasira/contract/routes/catalogue';
import { LIMITS } from '@furasira/contract/rules/limits';
import type { Db } from '../../platform/database/connect';
import { MEDICINE_COLUMNS } from './columns';

/** The other products of the same substance, strength and form. */
export function equivalentsOf(db: Db, medicineId: string): Promise<Medicine[]> {
  return db
    .selectFrom('medicines as given')
    .innerJoin('medicines', 'medicines.groupKey', 'given.groupKey')
    .select(MEDICINE_COLUMNS)
    .where('given.id', '=', medicineId)
    .whereRef('medicines.id', '<>', 'given.id')
    .orderBy('medicines.sortName')
    .limit(LIMITS.pageSize)
    .execute();
}
