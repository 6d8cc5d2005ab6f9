import { comingOfAge, GUARDIAN_NOTICE_DAYS } from '@furasira/contract/rules/family';
import { DAY, isMinorAt, shift } from '@furasira/contract/rules/time';
import type { Services } from '../../platform/services';

/** When the guardian is to be told that their access is ending. An adult has no such moment. */
export function guardianNoticeAt(birthDate: string, now: Date): Date | null {
  return isMinorAt(birthDate, now) ? shift(comingOfAge(birthDate), -GUARDIAN_NOTICE_DAYS * DAY) : null;
}

export function warnGuardians({ transact, push }: Services): Promise<void> {
  return transact(async (tx) => {
    const due = await tx.db
      .updateTable('profiles')
      .set({ guardianNoticeAt: null })
      .where('guardianNoticeAt', '<=', tx.now)
      .returning(['id as subjectId', 'ownerUserId as userId'])
      .execute();
    await push.schedule(tx, ...due.map((notice) => ({ ...notice, kind: 'guardianship_ending' as const })));
  });
}
