import type { Fulfilment, OrderAddress, OrderLine } from '@furasira/contract/routes/orders';
import { distanceKm, type Point } from '@furasira/contract/rules/geo';
import { LIMITS } from '@furasira/contract/rules/limits';
import { linesTotal, SCHEDULE_DAYS } from '@furasira/contract/rules/orders';
import { DAY, dayOf, shift, type Moment } from '@furasira/contract/rules/time';
import { sql } from 'kysely';
import type { Caller } from '../../platform/caller';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { requireUsablePrescription } from '../consultations/prescription-use';
import { requirePatient } from '../family/patient-access';
import { lastAddress } from '../places/addresses';
import { requirePerk } from '../subscriptions/masks';
import {
  acceptAddress,
  deliveryTerms,
  isWithinReach,
  pharmacyPosition,
  toOrderAddress,
} from './delivery-terms';
import { readOrder, type OrderAnswer } from './read-order';

export interface NewOrder extends Fulfilment {
  caller: Caller;
  profileId: string;
  pharmacyId: string;
  lines: OrderLine[];
  /** Where the fee was quoted to. It prices the order until it has an address. */
  point?: Point;
  requestId?: string;
  quoteId?: string;
  doctorPrescriptionId?: string | null;
  bulk?: boolean;
  scheduledFor?: Moment | null;
}

function checkOptions({ caller, bulk, scheduledFor }: NewOrder, now: Date): void {
  if (bulk) requirePerk(caller, 'bulkOrders');
  if (!scheduledFor) return;
  requirePerk(caller, 'scheduledDelivery');
  const day = dayOf(scheduledFor);
  if (day < dayOf(now) || day > dayOf(shift(now, SCHEDULE_DAYS * DAY)))
    throw new Refusal('schedule_invalid', { limit: SCHEDULE_DAYS });
}

function priceLines(lines: OrderLine[]): number {
  const itemsXof = linesTotal(lines);
  if (itemsXof === 0) throw new Refusal('invalid_input', { field: 'lines' });
  if (itemsXof > LIMITS.priceXof)
    throw new Refusal('over_limit', { field: 'totalXof', limit: LIMITS.priceXof });
  return itemsXof;
}

async function chooseAddress(
  tx: Tx,
  { caller, address }: NewOrder,
  pharmacy: Point,
): Promise<OrderAddress | null> {
  if (address) return acceptAddress(tx, caller, pharmacy, address);
  const last = await lastAddress(tx.db, caller.userId);
  return last && isWithinReach(pharmacy, last) ? toOrderAddress(last) : null;
}

/** Makes an unpaid order from lines that the server has already priced. */
export async function createOrder(tx: Tx, { settings }: Services, order: NewOrder): Promise<OrderAnswer> {
  const { caller, profileId, pharmacyId, mode, doctorPrescriptionId } = order;
  checkOptions(order, tx.now);
  const lines = order.lines.map(({ medicineId, name, qty, priceXof }) => ({
    medicineId,
    name,
    qty,
    priceXof,
  }));
  const itemsXof = priceLines(lines);
  await requirePatient(tx.db, caller, profileId);
  if (doctorPrescriptionId) await requireUsablePrescription(tx, doctorPrescriptionId);

  const pharmacy = await pharmacyPosition(tx, pharmacyId);
  const address = await chooseAddress(tx, order, pharmacy);
  const route = { mode, distanceKm: distanceKm(pharmacy, address ?? order.point ?? pharmacy) };
  const { deliveryFeeXof, priority } = await deliveryTerms(tx, settings, caller, route);

  const { id } = await tx.db
    .insertInto('orders')
    .values({
      ...route,
      userId: caller.userId,
      profileId,
      pharmacyId,
      requestId: order.requestId,
      quoteId: order.quoteId,
      doctorPrescriptionId,
      lines: JSON.stringify(lines),
      itemsXof,
      deliveryFeeXof,
      address,
      priority,
      bulk: order.bulk,
      scheduledFor: order.scheduledFor,
      steps: JSON.stringify([{ kind: 'awaiting_payment', at: tx.now }]),
      createdAt: tx.now,
      updatedAt: tx.now,
    })
    .onConflict((conflict) =>
      conflict.column('requestId').where('status', '<>', sql.lit('cancelled')).doNothing(),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('request_already_ordered'));

  tx.announce('orders', `user:${caller.userId}`);
  return readOrder(tx.db, caller, id);
}
