import type { RecordEntry } from '@furasira/contract/routes/records';
import { DAY, dayOf, HOUR, shift } from '@furasira/contract/rules/time';
import { vaccineCard } from '@furasira/contract/rules/vaccines';
import { createDependant } from '@furasira/server/features/family/add-dependant';
import { guardianNoticeAt } from '@furasira/server/features/family/guardianship';
import { storeItem } from '@furasira/server/features/records/store-item';
import type { Tx } from '@furasira/server/platform/transaction';
import { logins } from './logins';
import type { Cast } from './people';

const daysAgo = (tx: Tx, days: number): string => dayOf(shift(tx.now, -days * DAY));

async function fillRecord(tx: Tx, profileId: string | undefined, entries: RecordEntry[]): Promise<void> {
  if (!profileId) throw new Error('Only a patient has a record');
  for (const entry of entries) await storeItem(tx, profileId, entry);
}

/** Eleven weeks old, so that two visits of her vaccine card are done and the third is due. */
async function addBaby(tx: Tx, motherId: string): Promise<void> {
  const birthDate = daysAgo(tx, 77);
  const profileId = await createDependant(tx, motherId, {
    name: 'Aïcha Coulibaly',
    birthDate,
    relation: 'child',
  });
  const visits = vaccineCard(birthDate, [], tx.now).slice(0, 2);
  await fillRecord(
    tx,
    profileId,
    visits.flatMap(({ doses, dueOn: date }) =>
      doses.map((vaccineName) => ({ type: 'vaccine', vaccineName, date, fileRefs: [] })),
    ),
  );
}

async function addComplaints(tx: Tx, { premium, vip }: Cast): Promise<void> {
  await tx.db
    .insertInto('complaints')
    .values([
      {
        userId: premium.userId,
        subject: 'Date de naissance',
        text: 'Je me suis trompé à l’inscription : je suis né le 23 octobre 1984, pas en novembre.',
        createdAt: shift(tx.now, -5 * HOUR),
      },
      {
        userId: vip.userId,
        subject: 'Pharmacie de garde fermée',
        text: 'Hier vers 23 h, la pharmacie de garde la plus proche avait baissé son rideau. Personne ne répondait au téléphone.',
        createdAt: shift(tx.now, -2 * HOUR),
      },
    ])
    .execute();
}

/** Fanta looks after her son, who has his own sign-in, her baby and her mother. */
export async function seedFamilies(tx: Tx, cast: Cast): Promise<void> {
  const { freemium: fanta, minor: sekou } = cast;
  await tx.db
    .updateTable('profiles')
    .set({
      ownerUserId: fanta.userId,
      linkedUserId: sekou.userId,
      relation: 'child',
      guardianNoticeAt: guardianNoticeAt(logins.minor.birthDate, tx.now),
    })
    .where('ownerUserId', '=', sekou.userId)
    .execute();
  await addBaby(tx, fanta.userId);
  await createDependant(tx, fanta.userId, {
    name: 'Djénéba Samaké',
    birthDate: '1958-01-20',
    relation: 'parent',
  });

  await fillRecord(tx, fanta.profileId, [
    {
      type: 'prescription',
      title: 'Après l’accouchement',
      date: daysAgo(tx, 75),
      lines: [
        { name: 'Paracétamol', dose: '500 mg', qty: 2 },
        { name: 'Acide folique', dose: '5 mg', qty: 1 },
      ],
      fileRefs: [],
    },
    {
      type: 'report',
      title: 'Analyse de sang',
      date: daysAgo(tx, 30),
      note: 'Hémoglobine à 11,8. À refaire dans trois mois.',
      fileRefs: [],
    },
    { type: 'vaccine', vaccineName: 'Td 2', date: daysAgo(tx, 160), fileRefs: [] },
  ]);
  await fillRecord(tx, sekou.profileId, [
    {
      type: 'prescription',
      title: 'Angine',
      date: daysAgo(tx, 20),
      lines: [{ name: 'Amoxicilline', dose: '500 mg', qty: 1 }],
      fileRefs: [],
    },
  ]);
  await addComplaints(tx, cast);
}
