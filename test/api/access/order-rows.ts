import { addOrder, HOME } from '../../support/orders';
import { draftRequest, PRESCRIBED, SENT_FROM, uploadPage } from '../../support/prescriptions';
import { TEST_START, type TestServer, type TestUser } from '../../support/server';
import {
  ANYONE,
  common,
  COURIER,
  nothing,
  ownChange,
  owned,
  ownView,
  PATIENT,
  PHARMACY,
  SIGNED_IN,
  type Rows,
} from './row';
import { aCart, aDoctorPrescription, aFiledPrescription, anOrder, aQuotedRequest, TODAY } from './scenes';

async function aPhoto(_server: TestServer, patient: TestUser) {
  return { params: { id: await uploadPage(patient) } };
}

async function aDraft(_server: TestServer, patient: TestUser) {
  return { params: { id: (await draftRequest(patient)).id } };
}

async function aCancelledRequest(server: TestServer) {
  const request = await aQuotedRequest(server);
  await request.patient.call('POST /prescriptions/:id/cancel', { params: request.params });
  return request;
}

async function anAcceptedJob(server: TestServer, courier: TestUser) {
  return { params: (await addOrder(server, { status: 'ready', courier })).params };
}

async function aParcelToReturn(server: TestServer, courier: TestUser) {
  const { params } = await addOrder(server, { status: 'out_for_delivery', courier });
  await courier.call('POST /deliveries/:id/nobody-home', { params });
  return { params };
}

async function aFinishedRun(server: TestServer) {
  const { courier, order, params } = await addOrder(server, { status: 'out_for_delivery' });
  await courier.call('POST /deliveries/:id/hand-over', { params, body: { code: order.handoverCode! } });
  return { courier, query: { day: TODAY } };
}

export const orderRows: Rows = {
  'GET /prescriptions/photos/:id/quality': owned(PATIENT, aPhoto),
  'GET /prescriptions/reach': common(PATIENT, nothing, { query: SENT_FROM }),
  'POST /prescriptions': owned(PATIENT, aPhoto, ({ params }, { profileId }) => ({
    body: { profileId, fileRefs: [params.id] },
  })),
  'GET /prescriptions/:id': owned(PATIENT, aDraft),
  'POST /prescriptions/:id/send': owned(PATIENT, aDraft, { body: SENT_FROM }),
  'GET /prescriptions/held/:kind/:id': owned(PATIENT, aFiledPrescription),
  'POST /prescriptions/held/:kind/:id/send': owned(PATIENT, aDoctorPrescription, { body: SENT_FROM }),
  'POST /prescriptions/:id/send-again': owned(PATIENT, aCancelledRequest),
  'POST /prescriptions/:id/cancel': owned(PATIENT, aQuotedRequest),
  'GET /prescriptions/:id/quotes': owned(PATIENT, aQuotedRequest),
  'POST /quotes/:id/choose': owned(PATIENT, aQuotedRequest, ({ quoteId }) => ({
    params: { id: quoteId },
    body: { mode: 'pickup' },
  })),
  'GET /quote-requests': ownView(PHARMACY, aQuotedRequest, { query: { box: 'quoted' } }),
  'GET /quote-requests/:id': owned(PHARMACY, aQuotedRequest),
  'POST /quote-requests/look-up': common(PHARMACY, nothing, { body: PRESCRIBED[0] }),
  'PUT /quote-requests/:id/quote': owned(PHARMACY, aQuotedRequest, {
    body: { lines: PRESCRIBED.map((line) => ({ ...line, availability: 'available', priceXof: 500 })) },
  }),
  'DELETE /quote-requests/:id/quote': owned(PHARMACY, aQuotedRequest),
  'POST /quote-requests/:id/decline': owned(PHARMACY, aQuotedRequest),

  'POST /cart/check': common(PATIENT, aCart, ({ pharmacyId, medicineId }) => ({
    body: { pharmacyId, medicineIds: [medicineId], point: SENT_FROM },
  })),
  'POST /orders': owned(PATIENT, aCart),
  'GET /orders': ownView(PATIENT, anOrder('paid')),
  'GET /tracking': ownView(PATIENT, anOrder('paid')),
  'GET /orders/:id': owned(PATIENT, anOrder('paid')),
  'PATCH /orders/:id': owned(PATIENT, anOrder('awaiting_payment'), { body: { mode: 'pickup' } }),
  'POST /orders/:id/pay': owned(PATIENT, anOrder('awaiting_payment'), ({ order }) => ({
    body: { method: 'mobile_money', phone: HOME.phone, totalXof: order.totalXof },
  })),
  'POST /orders/:id/check-payment': owned(PATIENT, anOrder('awaiting_payment')),
  'POST /orders/:id/switch-to-pickup': owned(PATIENT, anOrder('paid')),
  'POST /orders/:id/cancel': owned(['patient', 'pharmacy', 'support'], anOrder('paid'), {
    body: { reason: 'Rupture de stock' },
  }),
  'GET /payments/usual': ownView(PATIENT, anOrder('paid'), ({ patient }) => ({ secret: patient.phone })),
  'PUT /payments/:id/callback': common(ANYONE, anOrder('paid'), ({ order }) => ({
    params: order.payments[0],
  })),

  'GET /pharmacy/orders': ownView(PHARMACY, anOrder('paid')),
  'GET /pharmacy/orders/:id': owned(PHARMACY, anOrder('paid')),
  'POST /pharmacy/orders/:id/prepare': owned(PHARMACY, anOrder('paid')),
  'POST /pharmacy/orders/:id/ready': owned(PHARMACY, anOrder('preparing')),
  'POST /pharmacy/pickups': owned(
    PHARMACY,
    (server) => addOrder(server, { status: 'ready', mode: 'pickup' }),
    ({ order, pharmacy }) => ({
      pharmacy: pharmacy.staff,
      body: { code: order.pickupCode },
      refusal: 'pickup_code_unknown',
    }),
  ),
  'GET /pharmacy/takings': ownView(PHARMACY, anOrder('paid'), { secret: '"toPrepare":1' }),

  'GET /couriers/on-shift': common(SIGNED_IN),
  'GET /courier/shift': ownView(COURIER, anAcceptedJob),
  'PUT /courier/shift': ownChange(COURIER, nothing, (_, courier) => ({
    body: { onShift: false },
    watch: () => courier.call('GET /courier/shift'),
  })),
  'GET /courier/runs': ownView(COURIER, aFinishedRun, { secret: '"outcome":"delivered"' }),
  'GET /courier/totals': ownView(COURIER, aFinishedRun, { secret: '"delivered":1' }),
  'POST /courier/positions': ownChange(COURIER, anOrder('out_for_delivery'), ({ patient, params }) => ({
    body: { positions: [{ ...SENT_FROM, orderId: params.id, at: TEST_START }] },
    watch: () => patient.call('GET /deliveries/:id/position', { params }),
  })),
  'GET /deliveries/offers': common(COURIER),
  'POST /deliveries/:id/accept': owned(COURIER, anAcceptedJob, { refusal: 'order_taken' }),
  'POST /deliveries/:id/give-back': owned(COURIER, anAcceptedJob),
  'POST /deliveries/:id/collect': owned(COURIER, anAcceptedJob),
  'POST /deliveries/:id/nobody-home': owned(COURIER, anOrder('out_for_delivery')),
  'POST /deliveries/:id/drop-off': owned(COURIER, aParcelToReturn),
  'POST /deliveries/:id/hand-over': owned(COURIER, anOrder('out_for_delivery'), ({ order }) => ({
    body: { code: order.handoverCode },
  })),
  'GET /deliveries/:id/position': owned(PATIENT, anOrder('out_for_delivery')),
};
