import type { Tx } from '@furasira/server/platform/transaction';
import { BALANZAN_PHARMACY_ID, KARITES_PHARMACY_ID } from './logins';

export async function seedPharmacies(tx: Tx): Promise<void> {
  await tx.db
    .insertInto('pharmacies')
    .values([
      {
        id: KARITES_PHARMACY_ID,
        name: 'Pharmacie des Karités',
        district: 'Quartier du Fleuve',
        lat: 12.6335,
        lng: -8.0005,
        phone: '+22320000001',
      },
      {
        id: BALANZAN_PHARMACY_ID,
        name: 'Pharmacie du Balanzan',
        district: 'Badalabougou',
        lat: 12.619,
        lng: -7.997,
        phone: '+22320000002',
      },
    ])
    .execute();
}
