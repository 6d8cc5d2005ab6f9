import type { Services } from '@furasira/server/platform/services';
import { seedConsultations } from './consultations';
import { seedDeliveries } from './deliveries';
import { seedFamilies } from './families';
import { logins } from './logins';
import { seedOrders } from './orders';
import { addPerson, type Cast } from './people';
import { seedPharmacies } from './pharmacies';
import { seedSheets } from './sheets';
import { seedWellness } from './wellness';

/** Fills a database that has no users with the invented city. */
export function seedDemoOnce({ transact }: Services): Promise<void> {
  return transact(async (tx) => {
    if (await tx.db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;

    await seedPharmacies(tx);
    const members = [];
    for (const [name, person] of Object.entries(logins))
      members.push([name, await addPerson(tx, person)] as const);
    const cast = Object.fromEntries(members) as Cast;

    for (const seed of [
      seedSheets,
      seedOrders,
      seedDeliveries,
      seedFamilies,
      seedConsultations,
      seedWellness,
    ])
      await seed(tx, cast);
  });
}
