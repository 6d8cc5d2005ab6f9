import type { ReadLine } from '@furasira/contract/routes/prescriptions';
import { isOpenStatus, type RequestStatus } from '@furasira/contract/rules/quotes';
import type { Selectable } from 'kysely';
import { pharmacyOf, type Caller } from '../../platform/caller';
import type { PrescriptionRequests } from '../../platform/database/tables';
import { notFound, Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { requestStatus } from './request-status';

export type LockedRequest = Omit<Selectable<PrescriptionRequests>, 'status' | 'lines'> & {
  status: RequestStatus;
  lines: ReadLine[];
};

/** Every change to a request or its quotes starts here, so they take turns. */
async function lockRequest(tx: Tx, id: string): Promise<LockedRequest> {
  const request = tx.db.selectFrom('prescriptionRequests').where('id', '=', id);
  const row = await request
    .selectAll()
    .$narrowType<{ lines: ReadLine[] }>()
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  // A second statement, because the first cannot see an order made while it waited for the lock.
  const { status } = await request.select(requestStatus(tx.now).as('status')).executeTakeFirstOrThrow();
  return { ...row, status };
}

export async function lockOwnRequest(tx: Tx, caller: Caller, id: string): Promise<LockedRequest> {
  const request = await lockRequest(tx, id);
  if (request.userId !== caller.userId) throw notFound();
  return request;
}

export function requireOpen({ status }: { status: RequestStatus }): void {
  if (!isOpenStatus(status)) throw new Refusal('request_closed');
}

/** An open request that the caller's pharmacy received and has not declined. */
export async function lockReceivedRequest(tx: Tx, caller: Caller, id: string): Promise<LockedRequest> {
  const request = await lockRequest(tx, id);
  await tx.db
    .selectFrom('requestRecipients')
    .select('requestId')
    .where((eb) => eb.and({ requestId: id, pharmacyId: pharmacyOf(caller), declined: false }))
    .executeTakeFirstOrThrow(notFound);
  requireOpen(request);
  return request;
}
