import type { ReviewedSheet } from '@furasira/contract/routes/catalogue';
import type { Language } from '@furasira/contract/rules/accounts';
import { expressionBuilder, sql, type Expression, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { DB } from '../../platform/database/tables';

/** A substance's approved sheet in a language, or else in French. No other sheet leaves the reviewers' routes. */
export function reviewedSheetOf(
  substanceId: Expression<string>,
  language: Language,
): RawBuilder<ReviewedSheet | null> {
  return jsonObjectFrom(
    expressionBuilder<DB>()
      .selectFrom('sheets')
      .select(['language', 'uses', 'warnings', sql<string>`reviewed_at`.as('reviewedAt')])
      .where('sheets.substanceId', '=', substanceId)
      .where('reviewedAt', 'is not', null)
      .where('language', 'in', [language, 'fr'])
      .orderBy(sql`language = 'fr'`)
      .limit(1),
  );
}
