import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { RouteName } from '@furasira/contract/api';
import type { ApiClient, Outcome } from '@furasira/dev/server/api-client';
import sharp from 'sharp';
import { samplePhoto } from '../../support/prescriptions';
import type { Site } from './site';
import { paymentOf, type Patient, type Shop } from './town';

const PAUSE_MS = 150;
const MOST_ROUNDS = 2000;

/** Patients who each upload a photo, order, pay and sometimes cancel, over and over, until told to finish. */
export async function startShoppers(site: Site, shop: Shop, patients: Patient[], signal: AbortSignal) {
  const photo = await sharp(samplePhoto('printed')).resize(200).toBuffer();
  const acknowledged: { patient: Patient; fileRef: string; orderId: string; status: string }[] = [];
  let finishing = false;
  let retries = 0;
  let turn = 0;

  /** As a phone behind a proxy: each try goes to the next process, under the same Idempotency-Key. */
  async function insist<Name extends RouteName>(
    patient: Patient,
    send: (client: ApiClient) => Promise<Outcome<Name>>,
  ) {
    const key = randomUUID();
    for (;;) {
      const apis = site.runningApis();
      const api = apis[turn++ % apis.length];
      const outcome = api && (await send(patient.at(api).withIdempotencyKey(key)).catch(() => undefined));
      if (outcome?.data) return outcome.data;
      if (outcome && outcome.status < 500) throw new Error(`Refused: ${JSON.stringify(outcome)}`);
      retries += 1;
      await sleep(PAUSE_MS, undefined, { signal });
    }
  }

  async function keepShopping(patient: Patient) {
    for (let round = 0; !finishing && round < MOST_ROUNDS; round += 1) {
      const { fileRef } = await insist(patient, (client) => client.upload('POST /media', photo));
      let order = await insist(patient, (client) => client.attempt('POST /orders', shop.cartOf(patient)));
      while (order.status !== 'paid') {
        await sleep(PAUSE_MS, undefined, { signal });
        order = await insist(patient, (client) => client.attempt('POST /orders/:id/pay', paymentOf(order)));
      }
      const regrets = round % 3 === 0;
      if (regrets)
        await insist(patient, (client) => client.attempt('POST /orders/:id/cancel', { params: order }));
      acknowledged.push({ patient, fileRef, orderId: order.id, status: regrets ? 'cancelled' : 'paid' });
    }
  }

  const shopping = Promise.all(patients.map(keepShopping));
  return {
    acknowledged,
    retries: () => retries,
    async finish() {
      finishing = true;
      await shopping;
    },
  };
}
