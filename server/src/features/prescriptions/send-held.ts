import type { PrescribedLine } from '@furasira/contract/routes/catalogue';
import type { HeldPrescription, RequestLine } from '@furasira/contract/routes/prescriptions';
import type { Caller } from '../../platform/caller';
import { action } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { requireUsablePrescription } from '../consultations/prescription-use';
import { readOwnPrescription } from '../consultations/read-prescription';
import { readFiledPrescription } from '../records/file-prescription';
import { dispatch, type Outgoing } from './dispatch';
import { readRequest } from './read-request';
import { isOpenRequest } from './request-status';

type Contents = Pick<Outgoing, 'profileId' | 'fileRefs' | 'doctorPrescriptionId' | 'lines'>;

const asSure = ({ name, dose, qty }: PrescribedLine): RequestLine => ({ name, dose, qty, sure: true });

async function readIssued(tx: Tx, caller: Caller, doctorPrescriptionId: string): Promise<Contents> {
  const { profileId, lines } = await readOwnPrescription(tx, caller, doctorPrescriptionId);
  await requireUsablePrescription(tx, doctorPrescriptionId);
  return { profileId, doctorPrescriptionId, fileRefs: [], lines: lines.map(asSure) };
}

async function readHeld(tx: Tx, caller: Caller, { kind, id }: HeldPrescription): Promise<Contents> {
  if (kind === 'doctor') return readIssued(tx, caller, id);
  const { profileId, fileRefs, lines, doctorPrescriptionId } = await readFiledPrescription(tx, caller, id);
  if (doctorPrescriptionId) return readIssued(tx, caller, doctorPrescriptionId);
  if (fileRefs.length === 0) throw new Refusal('photo_needed');
  return { profileId, fileRefs, doctorPrescriptionId: null, lines: lines.map(asSure) };
}

export const getHeld = action('GET /prescriptions/held/:kind/:id', async (tx, { caller, params }) => {
  const { fileRefs, lines } = await readHeld(tx, caller, params);
  return { fileRefs, lines };
});

function findOpenRequest(
  tx: Tx,
  { userId }: Caller,
  doctorPrescriptionId: string,
): Promise<{ id: string } | undefined> {
  return tx.db
    .selectFrom('prescriptionRequests')
    .select('id')
    .where((eb) => eb.and({ userId, doctorPrescriptionId }))
    .where(isOpenRequest(tx.now))
    .executeTakeFirst();
}

/** A doctor's lines go as written, and asking again leads to the request still open. Nothing is filed twice. */
export const sendHeld = action('POST /prescriptions/held/:kind/:id/send', async (tx, call) => {
  const held = await readHeld(tx, call.caller, call.params);
  const open =
    held.doctorPrescriptionId && (await findOpenRequest(tx, call.caller, held.doctorPrescriptionId));
  if (open) return readRequest(tx, call.caller, open.id);
  return dispatch(tx, call, {
    ...held,
    ...call.body,
    lines: held.doctorPrescriptionId ? held.lines : call.body.lines,
  });
});
