import { action } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';

export const setPrescriptionOnly = action(
  'PUT /review/medicines/:id/prescription-only',
  async (tx, { params, body }) => {
    await tx.db
      .updateTable('medicines')
      .set(body)
      .where('groupKey', '=', tx.db.selectFrom('medicines').select('groupKey').where('id', '=', params.id))
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    tx.announce('catalogue', 'role:reviewer', 'role:patient');
    return {};
  },
);
