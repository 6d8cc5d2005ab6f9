import type { Specialty } from '@furasira/contract/rules/slots';
import { enrolPractitioner } from '@furasira/server/features/slots/practitioners';
import { publishPattern } from '@furasira/server/features/slots/publish-slots';
import type { Tx } from '@furasira/server/platform/transaction';
import { demoPattern } from './consultations';
import { addPerson, type Cast } from './people';

const PROVIDERS: { name?: string; specialty: Specialty; place: string; homeVisits: boolean }[] = [
  { specialty: 'home_nursing', place: 'Soins Kènèya, Badalabougou', homeVisits: true },
  {
    name: 'Lassana Fofana',
    specialty: 'physiotherapy',
    place: 'Centre des Rôniers, Hamdallaye',
    homeVisits: true,
  },
  { name: 'Nana Haïdara', specialty: 'massage', place: 'Espace Lafia, Quinzambougou', homeVisits: false },
  { name: 'Sira Bagayoko', specialty: 'nutrition', place: 'Cabinet du Néré, Faladié', homeVisits: false },
  { name: 'Tènin Sissoko', specialty: 'midwifery', place: 'Maison Denba, Sabalibougou', homeVisits: true },
];

export async function seedWellness(tx: Tx, cast: Cast): Promise<void> {
  for (const [index, { name, ...practice }] of PROVIDERS.entries()) {
    const { userId } = name
      ? await addPerson(tx, { phone: `+${22_370_000_041 + index}`, name, role: 'provider' })
      : cast.provider;
    await enrolPractitioner(tx, { userId, ...practice });
    await publishPattern(tx, userId, demoPattern('provider'));
  }
}
