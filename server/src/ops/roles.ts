import type { Role } from '@furasira/contract/rules/accounts';
import { SPECIALTIES_BY_ROLE, type PractitionerRole } from '@furasira/contract/rules/slots';
import { retirePractitioner } from '../features/consultations/retire-practitioner';
import { endShift } from '../features/deliveries/shift';
import { inboxPush } from '../features/notifications/inbox-push';
import { hasOpenOrdersOrRefunds } from '../features/orders/leaving-account';
import { enrolPractitioner } from '../features/slots/practitioners';
import { cancelVisitsOf } from '../features/wellness/move-visit';
import type { Realtime } from '../platform/realtime';
import type { Tx } from '../platform/transaction';
import { describeAccount, ensureAccount, requireAccount, type Account } from './accounts';
import { operate } from './operate';
import { describePharmacy, loadPharmacyFinder } from './pharmacies';

type RoleOptions = Partial<Record<'name' | 'pharmacy' | 'specialty' | 'place', string>>;

async function requireNoOpenOrder(tx: Tx, userId: string): Promise<void> {
  if (await hasOpenOrdersOrRefunds(tx.db, userId))
    throw new Error('this patient has an open order or refund, which staff cannot follow: wait for its end');
}

/** A socket's rooms and an open app's tabs follow from the role, so a change signs the person out everywhere. */
async function changeRole(
  tx: Tx,
  realtime: Realtime,
  account: Account,
  next: Pick<Account, 'role' | 'pharmacyId'>,
): Promise<void> {
  const { id, role, pharmacyId } = account;
  if (role === next.role && pharmacyId === next.pharmacyId) return;
  if (role === 'patient') await requireNoOpenOrder(tx, id);
  if (role === 'courier') await endShift(tx, id);
  await cancelVisitsOf(tx, { push: inboxPush }, id);
  await retirePractitioner(tx, { push: inboxPush }, id);

  await tx.db.updateTable('users').set(next).where('id', '=', id).execute();
  await tx.db.deleteFrom('sessions').where('userId', '=', id).execute();
  tx.afterCommit(() => realtime.in(`user:${id}`).disconnectSockets(true));
}

async function enrol(
  tx: Tx,
  userId: string,
  role: PractitionerRole,
  { place, ...options }: RoleOptions,
): Promise<void> {
  const specialties = SPECIALTIES_BY_ROLE[role];
  const specialty = specialties.find((known) => known === options.specialty);
  if (!specialty || !place)
    throw new Error(`a ${role} needs --place, and a --specialty among ${specialties.join(', ')}`);
  await enrolPractitioner(tx, { userId, specialty, place });
}

export function grantRole(who: string, role: Role, options: RoleOptions): Promise<void> {
  if ((role === 'pharmacy') !== Boolean(options.pharmacy))
    throw new Error('the pharmacy role needs --pharmacy, and no other role takes it');

  return operate(async (tx, realtime) => {
    const account = await ensureAccount(tx, who);
    const name = options.name ?? account.name;
    if (!name) throw new Error(`${describeAccount(tx, account)} has no name yet: give it with --name`);
    await tx.db.updateTable('users').set({ name }).where('id', '=', account.id).execute();

    const pharmacy = options.pharmacy ? (await loadPharmacyFinder(tx.db))(options.pharmacy) : undefined;
    await changeRole(tx, realtime, account, { role, pharmacyId: pharmacy?.id ?? null });
    if (role === 'doctor' || role === 'provider') await enrol(tx, account.id, role, options);
    return `${describeAccount(tx, account)} has the ${role} role${pharmacy ? ` at ${describePharmacy(pharmacy)}` : ''}.`;
  });
}

export function revokeRole(who: string): Promise<void> {
  return operate(async (tx, realtime) => {
    const account = await requireAccount(tx, who);
    await changeRole(tx, realtime, account, { role: 'patient', pharmacyId: null });
    return `${describeAccount(tx, account)} is a patient.`;
  });
}

export function listStaff(): Promise<void> {
  return operate(async ({ db }) => {
    const staff = await db
      .selectFrom('users')
      .leftJoin('pharmacies', 'pharmacies.id', 'users.pharmacyId')
      .select(['role', 'users.phone', 'email', 'users.name', 'pharmacies.name as pharmacy'])
      .where('role', '<>', 'patient')
      .orderBy('role')
      .orderBy('users.name')
      .execute();
    const lines = staff.map(({ role, phone, email, name, pharmacy }) =>
      [role, phone ?? email, name, pharmacy].join('\t'),
    );
    return lines.join('\n') || 'Nobody has a staff role.';
  });
}
