import { readFile } from 'node:fs/promises';
import type { Order } from '@furasira/contract/routes/orders';
import { ALWAYS_OPEN } from '@furasira/contract/rules/opening-hours';
import type { ApiClient } from '@furasira/dev/server/api-client';
import { expect, vi } from 'vitest';
import { HOME } from '../../support/orders';
import { samplePhoto } from '../../support/prescriptions';
import type { Site } from './site';

export type Patient = Awaited<ReturnType<typeof signUp>>;
export type Shop = Awaited<ReturnType<typeof openPharmacy>>;

export async function signUp(site: Site, email: string) {
  const patient = await site.signIn(email);
  const { profileId } = await patient.call('PATCH /me', {
    body: { name: 'Awa Traoré', birthDate: '1969-06-12' },
  });
  return Object.assign(patient, { profileId: profileId! });
}

/** The operator adds a pharmacy and its pharmacist, who opens it and stocks one medicine. */
export async function openPharmacy(site: Site) {
  const [name, email] = ['Pharmacie du Marché', 'pharmacie@example.org'];
  await site.ops('add', 'pharmacy', '--name', name, '--lat', '12.62', '--lng', '-7.995');
  await site.ops('grant', 'role', email, 'pharmacy', '--name', 'Aminata Sidibé', '--pharmacy', name);

  const staff = await site.signIn(email);
  const { id: pharmacyId } = await staff.call('GET /pharmacy');
  const medicineId = (await staff.call('GET /medicines', { query: { q: 'Doliprane 500 mg' } })).items[0]!.id;
  await staff.call('PUT /pharmacy/hours', { body: { hours: ALWAYS_OPEN } });
  await staff.call('PUT /pharmacy/stock/:id', { params: { id: medicineId }, body: { priceXof: 900 } });

  const cartOf = ({ profileId }: Patient) => ({
    body: { profileId, pharmacyId, mode: 'pickup' as const, lines: [{ medicineId, qty: 1 }] },
  });
  return { staff, cartOf };
}

export function paymentOf({ id, totalXof }: Order) {
  return { params: { id }, body: { method: 'mobile_money' as const, phone: HOME.phone, totalXof } };
}

/** A draft of the printed sample, which the worker is to read. */
export async function askForReading(client: ApiClient, { profileId }: Patient) {
  const { data } = await client.upload('POST /media', await readFile(samplePhoto('printed')));
  return client.call('POST /prescriptions', {
    body: { profileId, fileRefs: [data!.fileRef], extractConsent: true },
  });
}

export async function expectSampleRead(client: ApiClient, id: string, timeout = 60_000) {
  const read = () => client.call('GET /prescriptions/:id', { params: { id } });
  await vi.waitFor(async () => expect((await read()).extraction).toBe('done'), { timeout, interval: 200 });
  const { lines } = await read();
  expect(lines).toContainEqual(expect.objectContaining({ name: 'Ciprofloxacine', dose: '500 mg' }));
  return lines;
}
