import type { Order } from '@furasira/contract/routes/orders';
import type { OrderStatus } from '@furasira/contract/rules/orders';
import { createAuthenticator } from '@furasira/server/features/auth/sessions';
import { assignCourier, collectParcel, handOverParcel } from '@furasira/server/features/orders/courier-steps';
import { createOrder, type NewOrder } from '@furasira/server/features/orders/create-order';
import { addPharmacy } from './pharmacies';
import type { TestServer, TestUser } from './server';

/** 1.2 km from the pharmacy that `addPharmacy` makes, so delivery costs 800 F. */
export const HOME = {
  lat: 12.6215,
  lng: -7.984,
  landmark: 'Porte bleue, derrière le marché',
  phone: '76 12 34 56',
};

/** 4 250 F. */
const ORDER_LINES = [
  { medicineId: null, name: 'Ciprofloxacine 500 mg', qty: 2, priceXof: 1500 },
  { medicineId: null, name: 'Oméprazole 20 mg', qty: 1, priceXof: 1250 },
];

interface OrderOptions extends Partial<Omit<NewOrder, 'caller' | 'pharmacyId'>> {
  status?: OrderStatus;
  patient?: TestUser;
  pharmacy?: { id: string; staff: TestUser };
  /** Given with `ready`, this courier has accepted the order. */
  courier?: TestUser;
}

export type TestOrder = Awaited<ReturnType<typeof addOrder>>;

export function payFor(patient: TestUser, { id, totalXof }: Pick<Order, 'id' | 'totalXof'>) {
  return patient.attempt('POST /orders/:id/pay', {
    params: { id },
    body: { method: 'mobile_money', phone: patient.phone, totalXof },
  });
}

/** An order taken through the real steps to `status`. The people left out are made for it. */
export async function addOrder(server: TestServer, options: OrderOptions = {}) {
  const { services } = server;
  const { status = 'awaiting_payment', mode = status === 'picked_up' ? 'pickup' : 'delivery' } = options;
  const travels = status === 'out_for_delivery' || status === 'delivered';
  const patient = options.patient ?? (await server.addUser());
  const pharmacy = options.pharmacy ?? (await addPharmacy(server));
  const courier = options.courier ?? (travels ? await server.addUser({ role: 'courier' }) : undefined);

  const caller = (await createAuthenticator(services)(patient.token!))!;
  const created = await services.transact((tx) =>
    createOrder(tx, services, {
      profileId: patient.profileId,
      lines: ORDER_LINES,
      address: HOME,
      ...options,
      caller,
      mode,
      pharmacyId: pharmacy.id,
    }),
  );
  const params = { id: created.id };
  const read = () => patient.call('GET /orders/:id', { params });

  async function advance() {
    if (status === 'awaiting_payment') return;
    if (status === 'cancelled') return patient.call('POST /orders/:id/cancel', { params });
    await payFor(patient, created);
    if (status === 'paid') return;
    await pharmacy.staff.call('POST /pharmacy/orders/:id/prepare', { params });
    if (status === 'preparing') return;
    await pharmacy.staff.call('POST /pharmacy/orders/:id/ready', { params });
    const { pickupCode, handoverCode } = await read();
    if (status === 'picked_up')
      return pharmacy.staff.call('POST /pharmacy/pickups', { body: { code: pickupCode! } });
    if (!courier) return;
    await services.transact(async (tx) => {
      const run = { ...params, courierId: courier.userId };
      await assignCourier(tx, run);
      if (travels) await collectParcel(tx, services, run);
      if (status === 'delivered') await handOverParcel(tx, services, run, handoverCode!);
    });
  }

  await advance();
  const order = await read();
  if (order.status !== status) throw new Error(`The order stopped at ${order.status}, short of ${status}`);
  return { order, params, patient, pharmacy, courier: courier!, read };
}

/** What the provider has taken for an order and not given back, by its own books. */
export async function keptByProvider({ db, gateway }: TestServer, orderId: string) {
  const charges = await db.selectFrom('payments').select('id').where('orderId', '=', orderId).execute();
  const refunds = await db
    .selectFrom('refunds')
    .select('transferId as id')
    .where('orderId', '=', orderId)
    .execute();
  return [...charges, ...refunds]
    .flatMap(({ id }) => gateway.ledger.get(id) ?? [])
    .filter(({ status }) => status === 'succeeded')
    .reduce((sum, { kind, amountXof }) => sum + (kind === 'charge' ? amountXof : -amountXof), 0);
}

export function twentyAtOnce<Result>(call: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: 20 }, (_, index) => call(index)));
}

/** The kinds of notification that someone has had about an order, in alphabetical order. */
export async function noticesAbout(user: TestUser, orderId: string) {
  const { items } = await user.call('GET /notifications', { query: { limit: 100 } });
  return items.flatMap(({ subjectId, kind }) => (subjectId === orderId ? kind : [])).sort();
}
