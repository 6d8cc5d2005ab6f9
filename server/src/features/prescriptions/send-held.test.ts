import { addDoctorPrescription, PRESCRIBED_LINES } from '@furasira/test/consultations';
import { addPharmacy } from '@furasira/test/pharmacies';
import { draftRequest, PRESCRIBED, sendQuote, SENT_FROM } from '@furasira/test/prescriptions';
import { useServer } from '@furasira/test/use-server';
import { expect, test } from 'vitest';

const server = useServer();
const SEND = 'POST /prescriptions/held/:kind/:id/send';
const body = { ...SENT_FROM, lines: PRESCRIBED };

test('a doctor’s prescription goes as written, stays valid, and cannot be chosen or sent once revoked', async () => {
  const [{ staff }, patient] = [await addPharmacy(server), await server.addUser()];
  const { doctor, prescription } = await addDoctorPrescription(server, patient);
  const params = { kind: 'doctor', id: prescription.id } as const;
  expect((await (await server.addUser()).attempt(SEND, { params, body })).status).toBe(404);

  const request = await patient.call(SEND, { params, body });
  expect(request).toMatchObject({ status: 'sent', fileRefs: [], lines: PRESCRIBED_LINES });
  const quote = await sendQuote(staff, request.id);

  await doctor.call('POST /doctor-prescriptions/:id/revoke', { params });
  expect(
    (await patient.attempt('POST /quotes/:id/choose', { params: quote, body: { mode: 'pickup' } })).error,
  ).toBe('request_closed');
  expect((await patient.attempt(SEND, { params, body })).error).toBe('prescription_revoked');
});

test('a filed prescription is sent again from the record, and not filed twice', async () => {
  const [{ staff }, patient] = [await addPharmacy(server), await server.addUser()];
  const record = async () =>
    (
      await patient.call('GET /profiles/:id/records', {
        params: { id: patient.profileId },
        query: { type: 'prescription' },
      })
    ).items;
  const first = await patient.call('POST /prescriptions/:id/send', {
    params: await draftRequest(patient, true),
    body,
  });
  await patient.call('POST /prescriptions/:id/cancel', { params: first });

  const params = { kind: 'record', id: (await record())[0]!.id } as const;
  expect((await (await server.addUser()).attempt(SEND, { params, body })).status).toBe(404);
  expect(await patient.call('GET /prescriptions/held/:kind/:id', { params })).toMatchObject({
    lines: PRESCRIBED,
  });
  expect(await patient.call(SEND, { params, body })).toMatchObject({
    status: 'sent',
    fileRefs: first.fileRefs,
  });
  expect((await staff.fetch('GET /media/:fileRef', { params: { fileRef: first.fileRefs[0] } })).status).toBe(
    200,
  );
  expect(await record()).toHaveLength(1);
});
