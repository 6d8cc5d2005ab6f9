import type { RequestOf } from '@furasira/contract/api';
import { addDoctor, addDoctorPrescription, PRESCRIBED_LINES } from '@furasira/test/consultations';
import { addOrder, noticesAbout, payFor } from '@furasira/test/orders';
import { addPharmacy, type TestPharmacy } from '@furasira/test/pharmacies';
import { sendQuote, SENT_FROM } from '@furasira/test/prescriptions';
import { useServer } from '@furasira/test/use-server';
import { beforeAll, expect, test } from 'vitest';

const server = useServer();
let here: TestPharmacy;
let elsewhere: TestPharmacy;
beforeAll(async () => {
  [here, elsewhere] = await Promise.all([addPharmacy(server), addPharmacy(server)]);
});

const verify = ({ staff }: TestPharmacy, body: RequestOf<'POST /doctor-prescriptions/verify'>['body']) =>
  staff.attempt('POST /doctor-prescriptions/verify', { body });

async function prescribe() {
  const patient = await server.addUser();
  const { doctor, prescription, consultationId } = await addDoctorPrescription(server, patient);
  const params = { id: prescription.id };
  return {
    patient,
    doctor,
    params,
    consultationId,
    code: prescription.verifyCode,
    read: () => patient.call('GET /doctor-prescriptions/:id', { params }),
    revoke: () => doctor.attempt('POST /doctor-prescriptions/:id/revoke', { params }),
    async askForQuotes() {
      const request = await patient.call('POST /prescriptions/held/:kind/:id/send', {
        params: { ...params, kind: 'doctor' },
        body: SENT_FROM,
      });
      const quote = await sendQuote(here.staff, request.id);
      const choose = () =>
        patient.attempt('POST /quotes/:id/choose', { params: quote, body: { mode: 'pickup' } });
      return { params: { id: request.id }, choose };
    },
    orderHere: (status: 'awaiting_payment' | 'paid') =>
      addOrder(server, { status, patient, pharmacy: here, doctorPrescriptionId: prescription.id }),
  };
}

test('of two pharmacies scanning at once, one sees valid', async () => {
  const { code } = await prescribe();
  const scans = await Promise.all([verify(here, { code }), verify(elsewhere, { code })]);
  expect(scans.map(({ data }) => `${data?.status} ${data?.usedHere}`).sort()).toEqual([
    'used false',
    'valid true',
  ]);
});

test('a retry is the same scan, and a new scan finds it used', async () => {
  const { code } = await prescribe();
  const retry = () =>
    here.staff.withIdempotencyKey('one scan').call('POST /doctor-prescriptions/verify', { body: { code } });
  expect(await Promise.all([retry(), retry(), retry()])).toMatchObject(
    Array(3).fill({ status: 'valid', lines: PRESCRIBED_LINES }),
  );
  expect((await verify(here, { code })).data).toMatchObject({ status: 'used', usedHere: true });
});

test('the code is read as people type it, and only a pharmacy can use it', async () => {
  const { code, patient } = await prescribe();
  expect(code).toMatch(/^[A-Z]{4}\d{4}$/);
  expect((await patient.attempt('POST /doctor-prescriptions/verify', { body: { code } })).status).toBe(403);
  expect((await verify(here, { code: 'not a code' })).error).toBe('prescription_code_unknown');

  const typed = ` ${code.slice(0, 4).toLowerCase()} - ${code.slice(4).replaceAll('0', 'O').replaceAll('1', 'l')}\n`;
  expect((await verify(here, { code: typed })).data?.status).toBe('valid');
});

test('it is verified from a paid order, by that order’s pharmacy alone', async () => {
  const { patient, orderHere, read } = await prescribe();
  const { order, params } = await orderHere('awaiting_payment');
  expect((await verify(here, { orderId: order.id })).status).toBe(404);
  await payFor(patient, order);
  expect((await verify(elsewhere, { orderId: order.id })).status).toBe(404);
  expect((await read()).status).toBe('valid');

  expect((await verify(here, { orderId: order.id })).data).toMatchObject({
    status: 'valid',
    orderId: order.id,
  });
  expect(await here.staff.call('GET /pharmacy/orders/:id', { params })).toMatchObject({
    status: 'paid',
    verified: true,
  });
});

test('once used elsewhere, its paid order is cancelled and refunded, with no replacement', async () => {
  const { code, orderHere, read } = await prescribe();
  const paid = await orderHere('paid');
  expect((await verify(elsewhere, { code })).data).toMatchObject({ status: 'valid', orderId: null });

  expect(await paid.read()).toMatchObject({
    status: 'cancelled',
    refunds: [{ amountXof: paid.order.totalXof }],
  });
  expect(await read()).toMatchObject({ status: 'used', replacementId: null });
  await expect(orderHere('awaiting_payment')).rejects.toThrow('prescription_used');
});

test('if the order is cancelled after using it, it stays used and is replaced under a new code', async () => {
  const { patient, code, orderHere, read, consultationId } = await prescribe();
  const { params } = await orderHere('paid');
  expect((await verify(here, { code })).data?.orderId).toBe(params.id);
  await here.staff.call('POST /orders/:id/cancel', { params, body: { reason: 'Rupture de stock' } });

  const replacement = await patient.call('GET /doctor-prescriptions/:id', {
    params: { id: (await read()).replacementId! },
  });
  expect((await verify(elsewhere, { code })).data?.status).toBe('used');
  expect((await verify(elsewhere, { code: replacement.verifyCode })).data).toMatchObject({
    status: 'valid',
    lines: PRESCRIBED_LINES,
  });
  expect(
    (await patient.call('GET /consultations/:id', { params: { id: consultationId } })).prescription?.id,
  ).toBe(replacement.id);
});

test('only its doctor revokes it, which refunds its order and allows a corrected one', async () => {
  const { doctor, code, params, consultationId, orderHere, revoke } = await prescribe();
  const paid = await orderHere('paid');
  expect(
    (await (await addDoctor(server)).attempt('POST /doctor-prescriptions/:id/revoke', { params })).status,
  ).toBe(404);

  expect((await revoke()).data?.status).toBe('revoked');
  expect((await verify(here, { code })).data?.status).toBe('revoked');
  expect(await paid.read()).toMatchObject({
    cancelledBy: 'prescription',
    refunds: [{ amountXof: paid.order.totalXof }],
  });
  await expect(orderHere('awaiting_payment')).rejects.toThrow('prescription_revoked');

  const corrected = await doctor.call('POST /consultations/:id/prescription', {
    params: { id: consultationId },
    body: { lines: PRESCRIBED_LINES.slice(1) },
  });
  expect(corrected.status).toBe('valid');
});

test.each(['revoked', 'used'])(
  'once it is %s, its request takes no quote and sends no reminder',
  async (end) => {
    const { patient, code, revoke, askForQuotes } = await prescribe();
    const { params } = await askForQuotes();
    await (end === 'revoked' ? revoke() : verify(elsewhere, { code }));

    expect((await elsewhere.staff.call('GET /quote-requests')).items.map(({ id }) => id)).not.toContain(
      params.id,
    );
    await expect(sendQuote(elsewhere.staff, params.id)).rejects.toThrow('request_closed');
    await server.advance(25 * 60);
    expect((await patient.call('GET /prescriptions/:id', { params })).status).toBe('cancelled');
    expect(await noticesAbout(patient, params.id)).toEqual(['quote_received']);
  },
);

test('after the order that used it is cancelled, sending again asks for quotes on its replacement', async () => {
  const { patient, askForQuotes } = await prescribe();
  const { params, choose } = await askForQuotes();
  const order = (await choose()).data!;
  await payFor(patient, order);
  await verify(here, { orderId: order.id });
  expect((await patient.call('GET /prescriptions/:id', { params })).status).toBe('chosen');
  await here.staff.call('POST /orders/:id/cancel', { params: order, body: { reason: 'Rupture de stock' } });

  expect(await patient.call('POST /prescriptions/:id/send-again', { params })).toMatchObject({
    status: 'sent',
    lines: PRESCRIBED_LINES,
  });
});

test('a revocation racing a choice and its payment leaves no open order', async () => {
  for (let round = 0; round < 4; round += 1) {
    const { patient, revoke, askForQuotes } = await prescribe();
    const { choose } = await askForQuotes();
    const [purchase, revocation] = await Promise.all([
      choose().then((choice) => (choice.data ? payFor(patient, choice.data) : choice)),
      revoke(),
    ]);
    expect([purchase.status < 500, revocation.status]).toEqual([true, 200]);
    expect((await patient.call('GET /tracking')).items).toEqual([]);
  }
});

test('a revocation racing a scan and a payment leaves one outcome, and no money kept', async () => {
  for (let round = 0; round < 4; round += 1) {
    const { patient, code, orderHere, revoke } = await prescribe();
    const { order, read } = await orderHere('awaiting_payment');
    const [payment, scan, revocation] = await Promise.all([
      payFor(patient, order),
      verify(elsewhere, { code }),
      revoke(),
    ]);

    expect(payment.status).toBeLessThan(500);
    expect([scan.data?.status, revocation.error]).toEqual(
      revocation.data ? ['revoked', undefined] : ['valid', 'prescription_used'],
    );
    const { status, payments, refunds } = await read();
    expect(status).toBe('cancelled');
    expect(refunds).toHaveLength(payments.filter((attempt) => attempt.status === 'succeeded').length);
  }
});
