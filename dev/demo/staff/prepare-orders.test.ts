import { addDoctorPrescription } from '@furasira/test/consultations';
import { addOrder } from '@furasira/test/orders';
import { useServer } from '@furasira/test/use-server';
import { expect, test } from 'vitest';
import { prepareOrders } from './prepare-orders';

const server = useServer();

test('the demo’s pharmacy verifies and readies an order in two short pauses', async () => {
  const patient = await server.addUser();
  const { prescription } = await addDoctorPrescription(server, patient);
  const { pharmacy, read } = await addOrder(server, {
    patient,
    status: 'paid',
    doctorPrescriptionId: prescription.id,
  });

  for (const status of ['preparing', 'ready']) {
    server.clock.advance(0.1);
    await prepareOrders({ services: server.services, actAs: async () => pharmacy.staff });
    expect((await read()).status).toBe(status);
  }
});
