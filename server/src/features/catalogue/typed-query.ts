import { readStrength, withoutStrength } from '@furasira/contract/rules/medicines';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/connect';
import { formNamed, LOOSELY_NAMED } from './forms';
import { isFiller, wordsIn } from './read-label';
import { formTerm, quoted } from './terms';

const MOST_WORDS = 8;
const SHORTEST_CORRECTED = 4;
const SHORTEST_WITH_TWO_TYPOS = 6;

const startingWith = (term: string | number): string => `${quoted(term)}:*`;
const anyOf = (terms: string[]): string => `(${terms.join(' | ')})`;

function typedWords(typed: string): string[] {
  return wordsIn(withoutStrength(typed))
    .filter((word, index) => index === 0 || !isFiller(word))
    .slice(0, MOST_WORDS);
}

function formTerms(word: string): string[] {
  const form = formNamed([word]);
  return form ? [form, ...(LOOSELY_NAMED[form] ?? [])].map(formTerm) : [];
}

/** A tsquery for the products in which every typed word starts a term. Empty when nothing is left to look for. */
export function typedQuery(typed: string, corrections: Correction[] = []): string {
  const words = typedWords(typed).map((word) => {
    const meant = corrections
      .filter((correction) => correction.typed === word)
      .map((correction) => correction.word);
    return anyOf([startingWith(word), ...[...meant, ...formTerms(word)].map(quoted)]);
  });
  const figures = readStrength(typed)
    .filter(({ unit }) => unit !== 'ml')
    .map(({ amount, unit }) => (unit ? quoted(amount) : startingWith(amount)));
  return [...words, ...figures].join(' & ');
}

interface Correction {
  typed: string;
  word: string;
}

/** For each typed word, the catalogue's words that it is closest to, or closest to the start of. */
export async function findCorrections(db: Db, typed: string): Promise<Correction[]> {
  const words = typedWords(typed).filter(({ length }) => length >= SHORTEST_CORRECTED);
  if (words.length === 0) return [];
  const { rows } = await sql<Correction>`
    select typed, word
    from unnest(${words}::text[]) as typed,
    lateral (
      select word, least(levenshtein(typed, word), levenshtein(typed, left(word, length(typed)))) as typos
      from (select word from medicine_words order by word <-> typed limit 20) as alike
      order by typos
      fetch first 1 row with ties
    ) as closest
    where typos between 1 and case when length(typed) < ${SHORTEST_WITH_TWO_TYPOS} then 1 else 2 end
  `.execute(db);
  return rows;
}
