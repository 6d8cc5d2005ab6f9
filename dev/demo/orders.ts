import { randomUUID } from 'node:crypto';
import type { OrderLine } from '@furasira/contract/routes/orders';
import { medicineTitle } from '@furasira/contract/rules/medicines';
import { linesTotal, type OrderStatus } from '@furasira/contract/rules/orders';
import { DAY, dayOf, HOUR, MINUTE, shift } from '@furasira/contract/rules/time';
import type { Tx } from '@furasira/server/platform/transaction';
import { KARITES_PHARMACY_ID } from './logins';
import { addPerson, type PersonIds } from './people';

const CUSTOMERS = ['Bintou Camara', 'Drissa Samaké', 'Nana Cissé', 'Yacouba Doumbia', 'Kadia Fofana'];
/** From yesterday backwards. */
const SALES_PER_DAY = [4, 3, 2, 5, 4, 3];
const HISTORY: OrderStatus[] = ['awaiting_payment', 'paid', 'preparing', 'ready', 'picked_up'];
const STEP = 6 * MINUTE;

async function addPastSale(tx: Tx, customer: PersonIds, lines: OrderLine[], createdAt: Date): Promise<void> {
  const [id, paymentId] = [randomUUID(), randomUUID()];
  const amountXof = linesTotal(lines);
  const closedAt = shift(createdAt, (HISTORY.length - 1) * STEP);
  await tx.db
    .insertInto('orders')
    .values({
      ...customer,
      id,
      paymentId,
      pharmacyId: KARITES_PHARMACY_ID,
      lines: JSON.stringify(lines),
      itemsXof: amountXof,
      deliveryFeeXof: 0,
      mode: 'pickup',
      distanceKm: 1,
      status: 'picked_up',
      steps: JSON.stringify(HISTORY.map((kind, index) => ({ kind, at: shift(createdAt, index * STEP) }))),
      createdAt,
      paidAt: shift(createdAt, STEP),
      updatedAt: closedAt,
      closedAt,
    })
    .execute();
  await tx.db
    .insertInto('payments')
    .values({
      id: paymentId,
      orderId: id,
      method: 'mobile_money',
      status: 'succeeded',
      reference: paymentId,
      amountXof,
      createdAt,
    })
    .execute();
}

/** A past week of sales at the test login's pharmacy, so that its takings have something to show. */
export async function seedOrders(tx: Tx): Promise<void> {
  const stock = await tx.db
    .selectFrom('stock')
    .innerJoin('medicines', 'medicines.id', 'stock.medicineId')
    .select(['medicineId', 'name', 'strength', 'priceXof'])
    .where((eb) => eb.and({ pharmacyId: KARITES_PHARMACY_ID, prescriptionOnly: false }))
    .orderBy('name')
    .orderBy('priceXof')
    .execute();
  const shelf = stock.map((item, index) => ({
    medicineId: item.medicineId,
    name: medicineTitle(item),
    qty: 1 + (index % 3),
    priceXof: item.priceXof,
  }));

  let sales = 0;
  for (const [rank, name] of CUSTOMERS.entries()) {
    const customer = await addPerson(tx, {
      name,
      phone: `+2237000080${rank}`,
      role: 'patient',
      birthDate: '1985-02-11',
    });
    for (const [index, count] of SALES_PER_DAY.entries()) {
      if (rank >= count) continue;
      const first = (sales++ * 5) % shelf.length;
      const at = shift(dayOf(tx.now), (9 + 2 * rank) * HOUR - (index + 1) * DAY);
      await addPastSale(tx, customer, shelf.slice(first, first + 2), at);
    }
  }
}
