import type { OrderStatus } from '@furasira/contract/rules/orders';
import { dayOf } from '@furasira/contract/rules/time';
import { medicineNamed } from '../../support/catalogue';
import { addDoctorPrescription } from '../../support/consultations';
import { addOrder } from '../../support/orders';
import { addPharmacy } from '../../support/pharmacies';
import { sendQuote, sendRequest, uploadPage } from '../../support/prescriptions';
import { TEST_START, type TestServer, type TestUser } from '../../support/server';

export const TODAY = dayOf(TEST_START);

export function formWith(bytes: Buffer) {
  const form = new FormData();
  form.set('file', new Blob([Uint8Array.from(bytes)]), 'upload');
  return form;
}

export const anOrder = (status: OrderStatus) => async (server: TestServer) => {
  const { pharmacy, ...made } = await addOrder(server, { status });
  return { ...made, pharmacy: pharmacy.staff };
};

export async function aMedicine(server: TestServer) {
  return { params: { id: (await medicineNamed(server, 'Doliprane 500 mg')).id } };
}

/** A pharmacy that has a medicine on free sale, and the cart that orders it. */
export async function aCart(server: TestServer, { profileId }: TestUser) {
  const medicineId = (await aMedicine(server)).params.id;
  const { id: pharmacyId } = await addPharmacy(server, { stock: [{ medicineId, priceXof: 900 }] });
  const body = { profileId, pharmacyId, mode: 'pickup', lines: [{ medicineId, qty: 1 }] };
  return { pharmacyId, medicineId, body };
}

export async function aQuotedRequest(server: TestServer) {
  const [patient, { staff: pharmacy }] = await Promise.all([server.addUser(), addPharmacy(server)]);
  const { id, fileRefs } = await sendRequest(patient);
  const quote = await sendQuote(pharmacy, id);
  return { patient, pharmacy, params: { id }, quoteId: quote.id, fileRef: fileRefs[0]! };
}

export async function aDoctorPrescription(server: TestServer) {
  const patient = await server.addUser();
  const { doctor, prescription } = await addDoctorPrescription(server, patient);
  return { patient, doctor, params: { kind: 'doctor', id: prescription.id }, code: prescription.verifyCode };
}

export async function aFiledPrescription(_server: TestServer, patient: TestUser) {
  const { id } = await patient.call('POST /profiles/:id/records', {
    params: { id: patient.profileId },
    body: { type: 'prescription', date: TODAY, fileRefs: [await uploadPage(patient)] },
  });
  return { params: { kind: 'record', id } };
}
