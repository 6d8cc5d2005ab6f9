import type { Substance } from '@furasira/contract/routes/catalogue';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../../platform/database/connect';
import type { DB } from '../../platform/database/tables';
import { hasTerms } from './terms';
import { findCorrections, typedQuery } from './typed-query';

type Substances = SelectQueryBuilder<DB, 'substances', Substance>;

/** With a tsquery, only those that have a product which it finds. */
export function selectSubstances(db: Db, tsquery?: string): Substances {
  const all = db.selectFrom('substances').select(['substances.id', 'substances.name', 'substances.family']);
  if (!tsquery) return all;
  return all.where(
    'substances.id',
    'in',
    db.selectFrom('medicines').select('substanceId').where(hasTerms(tsquery)),
  );
}

export async function forgivingQuery(db: Db, typed: string): Promise<string> {
  return typedQuery(typed, await findCorrections(db, typed));
}
