import { readStrength, withoutStrength } from '@furasira/contract/rules/medicines';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/connect';
import { formNamed, formsStartingWith, isFormWord, LOOSELY_NAMED } from './forms';
import { isFiller, wordsIn } from './read-label';
import { formTerm, quoted } from './terms';

export interface Correction {
  typed: string;
  word: string;
}

const MOST_WORDS = 8;
const LONGEST_WORD = 60;
const LETTERS_PER_TYPO = 4;
const MOST_TYPOS = 3;

const startingWith = (term: string | number): string => `${quoted(term)}:*`;
const anyOf = (terms: string[]): string => `(${terms.join(' | ')})`;

/** "500 m" is on its way to "500 mg". */
const withoutHalfUnit = (typed: string): string => typed.replace(/(\d) ?[mu]\s*$/i, '$1');

function typedWords(typed: string): string[] {
  return wordsIn(withoutStrength(withoutHalfUnit(typed)))
    .filter((word, index) => index === 0 || !isFiller(word))
    .slice(0, MOST_WORDS)
    .map((word) => word.slice(0, LONGEST_WORD));
}

/** After a name, the first letters of a form are enough. */
function formTerms(word: string, position: number): string[] {
  const form = formNamed([word]);
  if (form) return [form, ...(LOOSELY_NAMED[form] ?? [])].map(formTerm);
  return position > 0 ? formsStartingWith(word).map(formTerm) : [];
}

/** How the `sortName` of the very product that was typed would start. */
export function typedName(typed: string, corrections: Correction[]): string {
  return typedWords(typed)
    .filter((word) => !isFormWord(word))
    .map((word) => corrections.find((correction) => correction.typed === word)?.word ?? word)
    .join(' ');
}

/** A tsquery for the products in which every typed word starts a term. Empty when nothing is left to look for. */
export function typedQuery(typed: string, corrections: Correction[] = []): string {
  const words = typedWords(typed).map((word, position) => {
    const meant = corrections
      .filter((correction) => correction.typed === word)
      .map((correction) => correction.word);
    return anyOf([startingWith(word), ...[...meant, ...formTerms(word, position)].map(quoted)]);
  });
  const figures = readStrength(withoutHalfUnit(typed))
    .filter(({ unit }) => unit !== 'ml')
    .map(({ amount, unit }) => (unit ? quoted(amount) : startingWith(amount)));
  return [...words, ...figures].join(' & ');
}

/** For each typed word, the catalogue's words that it is closest to, or closest to the start of. */
export async function findCorrections(db: Db, typed: string): Promise<Correction[]> {
  const words = typedWords(typed).filter(({ length }) => length >= LETTERS_PER_TYPO);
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
    where typos between 1 and least(${MOST_TYPOS}, round(length(typed)::numeric / ${LETTERS_PER_TYPO}))
  `.execute(db);
  return rows;
}
