import type { RequestLine } from '@furasira/contract/routes/prescriptions';
import type { Point } from '@furasira/contract/rules/geo';
import { NEARBY_KM } from '@furasira/contract/rules/pharmacies';
import { REQUEST_RULES } from '@furasira/contract/rules/quotes';
import { shift } from '@furasira/contract/rules/time';
import type { Caller } from '../../platform/caller';
import { endpoint } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { takeTurn } from '../../platform/database/lock';
import { requireUsablePrescription } from '../consultations/prescription-use';
import { requirePatient } from '../family/patient-access';
import { distanceFrom, isOpenAt, pharmaciesWithin } from '../pharmacies/nearby';
import { districtAt } from '../places/districts';
import { readRequest, type RequestAnswer } from './read-request';
import { isOpenRequest } from './request-status';

export interface Outgoing extends Point {
  /** The draft that it replaces, if there is one. */
  id?: string;
  profileId: string;
  fileRefs: string[];
  doctorPrescriptionId: string | null;
  lines: RequestLine[];
  note: string;
}

async function requireRoomForOneMore(tx: Tx, userId: string): Promise<void> {
  await takeTurn(tx, `requests:${userId}`);
  const open = await tx.db
    .selectFrom('prescriptionRequests')
    .select('id')
    .where('userId', '=', userId)
    .where(isOpenRequest(tx.now))
    .execute();
  const limit = REQUEST_RULES.openPerAccount;
  if (open.length >= limit) throw new Refusal('too_many_open_requests', { limit });
}

/** Every pharmacy in reach finds it in its inbox; only the staff of open ones are woken. */
async function askPharmacies(tx: Tx, { push }: Services, requestId: string, from: Point): Promise<void> {
  const asked = await tx.db
    .insertInto('requestRecipients')
    .columns(['requestId', 'receivedAt', 'pharmacyId', 'distanceKm'])
    .expression((eb) =>
      eb
        .selectFrom('pharmacies')
        .select([
          eb.val(requestId).as('requestId'),
          eb.val(tx.now).as('receivedAt'),
          'id',
          distanceFrom(from).as('km'),
        ])
        .where(distanceFrom(from), '<=', NEARBY_KM),
    )
    .returning('pharmacyId')
    .execute();
  if (asked.length === 0) throw new Refusal('no_pharmacy_nearby', { km: NEARBY_KM });
  for (const { pharmacyId } of asked) tx.announce('requests', `pharmacy:${pharmacyId}`);

  const staff = await tx.db
    .selectFrom('requestRecipients')
    .innerJoin('pharmacies', 'pharmacies.id', 'requestRecipients.pharmacyId')
    .innerJoin('users', 'users.pharmacyId', 'pharmacies.id')
    .select('users.id')
    .where('requestId', '=', requestId)
    .where(isOpenAt(tx.now))
    .execute();
  await push.schedule(
    tx,
    ...staff.map(({ id }) => ({ userId: id, kind: 'request_received' as const, subjectId: requestId })),
  );
}

export async function dispatch(
  tx: Tx,
  { caller, services }: { caller: Caller; services: Services },
  { id: draftId, profileId, fileRefs, doctorPrescriptionId, lines, note, lat, lng }: Outgoing,
): Promise<RequestAnswer> {
  await requirePatient(tx.db, caller, profileId);
  if (doctorPrescriptionId) await requireUsablePrescription(tx, doctorPrescriptionId);
  await requireRoomForOneMore(tx, caller.userId);

  const sent = {
    status: 'sent',
    profileId,
    lines: JSON.stringify(lines),
    note,
    lat,
    lng,
    district: districtAt({ lat, lng }),
    sentAt: tx.now,
    expiresAt: shift(tx.now, REQUEST_RULES.lifetimeMs),
  } as const;
  const { id } = await tx.db
    .insertInto('prescriptionRequests')
    .values({
      ...sent,
      id: draftId,
      userId: caller.userId,
      fileRefs,
      doctorPrescriptionId,
      createdAt: tx.now,
    })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(sent))
    .returning('id')
    .executeTakeFirstOrThrow();

  await askPharmacies(tx, services, id, { lat, lng });
  tx.announce('requests', `user:${caller.userId}`);
  return readRequest(tx, caller, id);
}

export const getReach = endpoint('GET /prescriptions/reach', async ({ db, clock }, { query }) => {
  const nearby = await pharmaciesWithin(db, query, NEARBY_KM, clock.now());
  return { open: nearby.filter(({ open }) => open).length };
});
