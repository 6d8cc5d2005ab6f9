import { saveAddress } from '@furasira/server/features/places/addresses';
import type { Tx } from '@furasira/server/platform/transaction';
import { logins, type DemoPerson } from './logins';
import { addPerson, type Cast } from './people';

/** Played by the demo staff. The courier's test login is left to whoever tries the app, and starts off shift. */
export const DEMO_COURIERS = [
  'Bakary Fofana',
  'Adama Sissoko',
  'Djénéba Camara',
  'Lassana Doumbia',
  'Yaya Samaké',
  'Hawa Kanté',
].map((name, index): DemoPerson => ({ name, role: 'courier', phone: `+2237900210${index}` }));

const HOMES = [
  ['freemium', { lat: 12.6112, lng: -8.0058, landmark: 'Portail vert, en face de l’école' }],
  ['premium', { lat: 12.6392, lng: -8.0268, landmark: 'Immeuble jaune, à côté de la boulangerie' }],
  ['vip', { lat: 12.6205, lng: -7.9925, landmark: 'Maison au manguier, après la mosquée' }],
] as const;

export async function seedDeliveries(tx: Tx, cast: Cast): Promise<void> {
  for (const courier of DEMO_COURIERS) {
    const { userId } = await addPerson(tx, courier);
    await tx.db.insertInto('courierShifts').values({ courierId: userId, activeAt: tx.now }).execute();
  }
  for (const [login, home] of HOMES)
    await saveAddress(tx, cast[login].userId, { ...home, phone: logins[login].phone });
}
