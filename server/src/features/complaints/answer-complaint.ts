import { action } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import { changeBirthDate } from '../family/change-birth-date';
import { announceComplaint, lockOpenComplaint } from './complaint-rows';
import { peopleOfAuthor } from './people-of-author';

export const startReview = action('POST /support/complaints/:id/review', async (tx, { params: { id } }) => {
  const { userId } = await lockOpenComplaint(tx, id);
  await tx.db.updateTable('complaints').set({ status: 'in_review' }).where('id', '=', id).execute();
  announceComplaint(tx, userId);
  return {};
});

export const reply = action(
  'POST /support/complaints/:id/reply',
  async (tx, { params: { id }, body, services }) => {
    const { userId } = await lockOpenComplaint(tx, id);
    await tx.db
      .updateTable('complaints')
      .set({ ...body, status: 'closed', closedAt: tx.now })
      .where('id', '=', id)
      .execute();
    await services.push.schedule(tx, { userId, kind: 'complaint_answered', subjectId: id });
    announceComplaint(tx, userId);
    return {};
  },
);

export const correctBirthDate = action(
  'POST /support/complaints/:id/birth-date',
  async (tx, { params, body }) => {
    const { userId } = await lockOpenComplaint(tx, params.id);
    const people = await peopleOfAuthor(tx.db, userId, tx.now);
    if (!people.some(({ profileId }) => profileId === body.profileId)) throw notFound();
    await changeBirthDate(tx, body.profileId, body.birthDate);
    announceComplaint(tx, userId);
    return {};
  },
);
