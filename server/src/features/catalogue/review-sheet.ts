import { action } from '../../platform/http/endpoint';
import { notFound, Refusal } from '../../platform/refusal';
import { selectSubstances } from './substances';

const changedMeanwhile = (): Refusal => new Refusal('sheet_changed');

export const writeSheet = action('PUT /review/sheets/:id/:language', async (tx, { params, body }) => {
  await selectSubstances(tx.db).where('id', '=', params.id).executeTakeFirstOrThrow(notFound);
  const draft = { ...body, revision: body.revision + 1, reviewedBy: null, reviewedAt: null };
  tx.announce('catalogue', 'role:reviewer');
  return tx.db
    .insertInto('sheets')
    .values({ ...draft, substanceId: params.id, language: params.language })
    .onConflict((conflict) =>
      conflict
        .columns(['substanceId', 'language'])
        .doUpdateSet(draft)
        .where('sheets.revision', '=', body.revision),
    )
    .returningAll()
    .executeTakeFirstOrThrow(changedMeanwhile);
});

/** Approves only the text that the reviewer has read. */
export const approveSheet = action(
  'POST /review/sheets/:id/:language/approve',
  (tx, { caller, params, body }) => {
    tx.announce('catalogue', 'role:reviewer');
    return tx.db
      .updateTable('sheets')
      .set({ reviewedBy: caller.userId, reviewedAt: tx.now })
      .where((eb) => eb.and({ substanceId: params.id, language: params.language, revision: body.revision }))
      .returningAll()
      .executeTakeFirstOrThrow(changedMeanwhile);
  },
);

export const withdrawSheet = action('POST /review/sheets/:id/:language/withdraw', (tx, { params }) => {
  tx.announce('catalogue', 'role:reviewer', 'role:patient');
  return tx.db
    .updateTable('sheets')
    .set({ reviewedBy: null, reviewedAt: null })
    .where((eb) => eb.and({ substanceId: params.id, language: params.language }))
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
});
