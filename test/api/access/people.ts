import { ROLES, type Role } from '@furasira/contract/rules/accounts';
import { addDoctor } from '../../support/consultations';
import { addCourierOnShift } from '../../support/deliveries';
import { addPharmacy } from '../../support/pharmacies';
import type { TestServer, TestUser } from '../../support/server';
import { addProvider } from '../../support/wellness';

/** Too far from Bamako to be asked for a quote. */
const SEGOU = { lat: 13.43, lng: -6.26 };

/** Someone with all that their role can have, so that no refusal is for want of a tier or a shift. */
export async function addPersonOf(server: TestServer, role: Role) {
  switch (role) {
    case 'patient':
      return server.addUser({ tier: 'vip' });
    case 'pharmacy':
      return (await addPharmacy(server, SEGOU)).staff;
    case 'doctor':
      return addDoctor(server);
    case 'provider':
      return (await addProvider(server)).provider;
    case 'courier':
      return addCourierOnShift(server);
    default:
      return server.addUser({ role });
  }
}

export async function addOneOfEachRole(server: TestServer) {
  const people = await Promise.all(ROLES.map(async (role) => [role, await addPersonOf(server, role)]));
  return Object.fromEntries(people) as Record<Role, TestUser>;
}
