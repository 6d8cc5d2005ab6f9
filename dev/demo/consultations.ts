import { MINUTES_A_DAY } from '@furasira/contract/rules/opening-hours';
import { MODES_BY_ROLE, type PractitionerRole, type Specialty } from '@furasira/contract/rules/slots';
import { enrolPractitioner } from '@furasira/server/features/slots/practitioners';
import { publishPattern } from '@furasira/server/features/slots/publish-slots';
import type { BodyOf } from '@furasira/server/platform/http/endpoint';
import type { Tx } from '@furasira/server/platform/transaction';
import { addPerson, type Cast } from './people';

const ROUND_THE_CLOCK_PLACE = 'Permanence Yeelen, Lafiabougou';

const DOCTORS: [name: string, specialty: Specialty, place: string][] = [
  ['Modibo Kanté', 'general', ROUND_THE_CLOCK_PLACE],
  ['Djénéba Cissé', 'paediatrics', 'Clinique des Manguiers, Hamdallaye'],
  ['Hawa Guindo', 'gynaecology', 'Cabinet Nyuma, Kalaban Coura'],
  ['Seydou Doumbia', 'cardiology', 'Clinique des Caïlcédrats, Hippodrome'],
  ['Adama Samaké', 'dermatology', 'Cabinet des Flamboyants, Magnambougou'],
];

/** Two weeks of a demo practitioner's slots. One doctor is on video at every hour, so that a call can be tried at any time. */
export function demoPattern(role: PractitionerRole, place?: string): BodyOf<'POST /practice/slots'> {
  const everyDay = { weekdays: [0, 1, 2, 3, 4, 5, 6], weeks: 2 };
  if (place === ROUND_THE_CLOCK_PLACE)
    return { ...everyDay, modes: ['video'], periods: [{ from: 0, to: MINUTES_A_DAY }], slotMinutes: 15 };
  return {
    ...everyDay,
    modes: [...MODES_BY_ROLE[role]],
    periods: [
      { from: 8 * 60, to: 12 * 60 },
      { from: 14 * 60, to: 18 * 60 },
    ],
    slotMinutes: role === 'doctor' ? 30 : 60,
  };
}

export async function seedConsultations(tx: Tx, cast: Cast): Promise<void> {
  await enrolPractitioner(tx, {
    userId: cast.doctor.userId,
    specialty: 'general',
    place: 'Cabinet du Fleuve, Badalabougou',
    onCall: true,
  });
  await publishPattern(tx, cast.doctor.userId, demoPattern('doctor'));

  for (const [index, [name, specialty, place]] of DOCTORS.entries()) {
    const { userId } = await addPerson(tx, { phone: `+${22_370_000_032 + index}`, name, role: 'doctor' });
    await enrolPractitioner(tx, { userId, specialty, place });
    await publishPattern(tx, userId, demoPattern('doctor', place));
  }
}
