import { enrolPractitioner } from '@furasira/server/features/slots/practitioners';
import { addSlot } from './consultations';
import { HOME } from './orders';
import type { TestServer, TestUser } from './server';

export async function addProvider(server: TestServer, homeVisits = true) {
  const provider = await server.addUser({ role: 'provider', name: 'Aïssata Sow' });
  await server.services.transact((tx) =>
    enrolPractitioner(tx, {
      userId: provider.userId,
      specialty: 'home_nursing',
      place: 'Sogoniko',
      homeVisits,
    }),
  );
  return { provider, slotId: (await addSlot(server, provider, { mode: 'wellness', inMinutes: 180 })).id };
}

/** A home visit, requested from a new provider. */
export async function addVisit(server: TestServer, patient: TestUser) {
  const { provider, slotId } = await addProvider(server);
  const { id } = await patient.call('POST /visits', {
    body: { slotId, profileId: patient.profileId, address: HOME },
  });
  return { provider, slotId, params: { id } };
}
