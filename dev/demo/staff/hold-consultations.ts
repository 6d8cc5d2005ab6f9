import { PRACTITIONER_ROLES, type PractitionerRole } from '@furasira/contract/rules/slots';
import { DAY, shift } from '@furasira/contract/rules/time';
import { demoPattern } from '../consultations';
import type { Stage } from './stage';

const STEP_MS = 5000;

const PRESCRIPTION = {
  lines: [
    { name: 'Amoxicilline', dose: '500 mg', qty: 2 },
    { name: 'Paracétamol', dose: '500 mg', qty: 1 },
  ],
  advice: 'Ordonnance de démonstration, sans valeur médicale.',
};

async function keepSlotsComing({ services: { db, clock }, actAs }: Stage): Promise<void> {
  const runningOut = await db
    .selectFrom('practitioners')
    .innerJoin('users', 'users.id', 'practitioners.userId')
    .select(['userId', 'role', 'place'])
    .where('role', 'in', PRACTITIONER_ROLES)
    .where(
      'userId',
      'not in',
      db
        .selectFrom('slots')
        .select('practitionerId')
        .where('startsAt', '>', shift(clock.now(), 5 * DAY)),
    )
    .$narrowType<{ role: PractitionerRole }>()
    .execute();
  for (const { userId, role, place } of runningOut)
    await (await actAs(userId)).call('POST /practice/slots', { body: demoPattern(role, place) });
}

async function seeWaitingPatients({ services: { db, clock, realtime }, actAs }: Stage): Promise<void> {
  const underWay = await db
    .selectFrom('consultations')
    .select(['id', 'doctorId', 'status'])
    .where('status', 'in', ['waiting', 'live'])
    .where('statusAt', '<', shift(clock.now(), -STEP_MS))
    .execute();
  for (const { id, doctorId, status } of underWay) {
    // Whoever is signed in as this doctor holds the call themselves.
    if ((await realtime.local.in(`user:${doctorId}`).fetchSockets()).length > 0) continue;
    const doctor = await actAs(doctorId);
    if (status === 'waiting') await doctor.call('POST /consultations/:id/start', { params: { id } });
    else await doctor.call('POST /consultations/:id/prescription', { params: { id }, body: PRESCRIPTION });
  }
}

export async function holdConsultations(stage: Stage): Promise<void> {
  await keepSlotsComing(stage);
  await seeWaitingPatients(stage);
}
