import type { NotificationKind } from '@furasira/contract/rules/notifications';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { patientSideOf } from '../family/patient-side';

interface Subject {
  id: string;
  doctorId: string | null;
  profileId: string;
  userId: string | null;
}

export interface News {
  doctor?: NotificationKind;
  patient?: NotificationKind;
}

/** Refreshes every party's screens, and notifies the sides that `news` names. */
export async function tellParties(
  tx: Tx,
  { push }: Pick<Services, 'push'>,
  subject: Subject,
  news: News = {},
): Promise<void> {
  const patientSide = await patientSideOf(tx.db, subject);
  const parties = [
    ...patientSide.map((userId) => ({ userId, kind: news.patient })),
    ...(subject.doctorId ? [{ userId: subject.doctorId, kind: news.doctor }] : []),
  ];

  for (const { userId } of parties) tx.announce('consultations', `user:${userId}`);
  await push.schedule(
    tx,
    ...parties.flatMap(({ userId, kind }) => (kind ? { userId, kind, subjectId: subject.id } : [])),
  );
}
