import { hash } from 'node:crypto';
import { addDependant, addReport, invite, lockHandover, PDF } from '../../support/family';
import { HOME } from '../../support/orders';
import type { TestServer, TestUser } from '../../support/server';
import { ANYONE, common, nothing, ownChange, owned, ownView, PATIENT, SIGNED_IN, type Rows } from './row';
import { anOrder, formWith, TODAY } from './scenes';

const SUPPORT = ['support'] as const;
const REPORT = { type: 'report', title: 'Radio du thorax', date: TODAY };

async function aSignInCode(server: TestServer, { phone: identifier }: TestUser) {
  await server.nobody.call('POST /auth/code', { body: { identifier } });
  return { body: { identifier, code: server.codes.caught[0]!.code } };
}

async function aNotification({ services }: TestServer, caller: TestUser) {
  const subjectId = crypto.randomUUID();
  await services.transact((tx) =>
    services.push.schedule(tx, { userId: caller.userId, kind: 'order_ready', subjectId }),
  );
  return { secret: subjectId, watch: () => caller.call('GET /notifications') };
}

async function anAddress(_server: TestServer, patient: TestUser) {
  return { params: { id: (await patient.call('POST /addresses', { body: HOME })).id } };
}

async function aDependant(_server: TestServer, guardian: TestUser) {
  return { params: { id: await addDependant(guardian) } };
}

async function aLinkedAdult(server: TestServer, holder: TestUser) {
  const spouse = await server.addUser();
  await invite(holder, spouse, { relation: 'spouse' });
  return { params: { id: spouse.profileId } };
}

async function anInviteCode(server: TestServer) {
  const holder = await server.addUser({ tier: 'freemium' });
  return { body: await holder.call('POST /invites', { body: { relation: 'parent' } }) };
}

async function aReport(_server: TestServer, patient: TestUser) {
  const { id, fileRef } = await addReport(patient, patient.profileId);
  return { params: { id, fileRef } };
}

async function aComplaint(server: TestServer) {
  const patient = await server.addUser();
  const { id } = await patient.call('POST /complaints', {
    body: { subject: 'Retard', text: 'Deux heures.' },
  });
  return { patient, params: { id } };
}

async function aLockedHandover(server: TestServer) {
  const made = await anOrder('out_for_delivery')(server);
  await lockHandover(made.courier, made.order);
  return made;
}

export const accountRows: Rows = {
  'GET /health': common(ANYONE),
  'GET /capabilities': common(ANYONE),
  'POST /auth/code': common(ANYONE, aSignInCode),
  'POST /auth/verify': common(ANYONE, aSignInCode),
  'POST /auth/revoke': common(ANYONE, nothing, (_, { token }) => ({
    body: { tokenDigest: hash('sha256', token!) },
  })),
  'POST /auth/sign-out': ownChange(SIGNED_IN, nothing, (_, caller) => ({
    body: { everywhere: true },
    watch: () => caller.attempt('GET /me'),
  })),

  'GET /me': ownView(SIGNED_IN, nothing, (_, { phone }) => ({ secret: phone })),
  'PATCH /me': ownChange(SIGNED_IN, nothing, (_, caller) => ({
    body: { id: caller.userId, language: 'bm' },
    watch: () => caller.call('GET /me'),
  })),
  'POST /me/check-code': owned(PATIENT, aSignInCode, { refusal: 'code_expired' }),
  'GET /me/deletion': common(SIGNED_IN),
  'DELETE /me': ownChange(SIGNED_IN, nothing, (_, caller) => ({ watch: () => caller.attempt('GET /me') })),
  'POST /purchases': common(PATIENT, nothing, { body: { receipts: ['paid:vip:1'] } }),

  'GET /notifications': ownView(SIGNED_IN, aNotification),
  'GET /notifications/pending': ownView(SIGNED_IN, aNotification),
  'POST /notifications/read': ownChange(SIGNED_IN, aNotification),

  'GET /districts': common(SIGNED_IN),
  'GET /districts/nearest': common(SIGNED_IN, nothing, { query: HOME }),
  'GET /addresses': ownView(PATIENT, anAddress),
  'POST /addresses': ownChange(PATIENT, nothing, (_, patient) => ({
    body: { ...HOME, userId: patient.userId },
    watch: () => patient.call('GET /addresses'),
  })),
  'PUT /addresses/:id': owned(PATIENT, anAddress, { body: HOME }),
  'DELETE /addresses/:id': owned(PATIENT, anAddress),

  'GET /family': ownView(PATIENT, aDependant),
  'POST /family': ownChange(PATIENT, nothing, (_, patient) => ({
    body: { name: 'Adama', birthDate: '2018-03-02', relation: 'child', ownerUserId: patient.userId },
    watch: () => patient.call('GET /family'),
  })),
  'PATCH /family/:id': owned(PATIENT, aDependant, { body: { name: 'Ada', relation: 'child' } }),
  'DELETE /family/:id': owned(PATIENT, aDependant),
  'POST /family/:id/unlink': owned(PATIENT, aLinkedAdult),
  'POST /invites': owned(PATIENT, aDependant, ({ params }) => ({ body: { profileId: params.id } })),
  'POST /invites/preview': common(PATIENT, anInviteCode),
  'POST /invites/redeem': common(PATIENT, anInviteCode),

  'POST /media': common(PATIENT, nothing, { body: formWith(PDF) }),
  'GET /media/:fileRef': { ...owned(SIGNED_IN, aReport), owners: PATIENT },
  'GET /profiles/:id/records': owned(PATIENT, aDependant),
  'POST /profiles/:id/records': owned(PATIENT, aDependant, { body: REPORT }),
  'POST /profiles/:id/vaccines': owned(PATIENT, aDependant, { body: { date: TODAY, vaccineNames: ['BCG'] } }),
  'GET /records/:id': owned(PATIENT, aReport),
  'PUT /records/:id': owned(PATIENT, aReport, { body: REPORT }),
  'DELETE /records/:id': owned(PATIENT, aReport),

  'POST /complaints': owned(PATIENT, anOrder('paid'), ({ params }) => ({
    body: { subject: 'Retard', text: 'Deux heures.', orderId: params.id },
  })),
  'GET /complaints': ownView(PATIENT, aComplaint),
  'GET /complaints/:id': owned(PATIENT, aComplaint),
  'GET /support/complaints': common(SUPPORT),
  'GET /support/complaints/:id': common(SUPPORT, aComplaint),
  'POST /support/complaints/:id/review': common(SUPPORT, aComplaint),
  'POST /support/complaints/:id/reply': common(SUPPORT, aComplaint, { body: { reply: 'Pardon.' } }),
  'POST /support/complaints/:id/birth-date': common(SUPPORT, aComplaint, ({ patient }) => ({
    body: { profileId: patient.profileId, birthDate: '1991-02-03' },
  })),
  'GET /support/handovers': common(SUPPORT),
  'GET /support/orders/:id': common(SUPPORT, anOrder('paid')),
  'POST /support/orders/:id/release': common(SUPPORT, aLockedHandover),
};
