import { normaliseStrength } from '@furasira/contract/rules/medicines';
import type { KnownMedicine } from '../../../platform/providers/extractor';
import { followingRow, medicineRow } from '../grammar/rows';
import { spelled, spellingOf } from '../grammar/spelling';
import { FORMS } from '../grammar/vocabulary';
import { startOf, type Stop } from '../search/moves';
import { costing, either, noting, sequence } from '../search/pattern';

export interface ListedName {
  name: string;
  /** One for each product of this name. */
  strengths: string[];
}

export interface Lexicon {
  row: Stop;
  /** By `keyOf` the name. */
  names: Map<string, ListedName>;
  /** Of any product, normalised. */
  strengths: Set<string>;
}

const FORM_WORDS = new Set(FORMS.split(',').map(spellingOf));
const RAREST_NAME_COST = 2.5;

export const keyOf = (name: string): string => spellingOf(name).replaceAll(' ', '');

/** Imported catalogues put more than the name in the name: `FLUCTINE gélule`, `GASEC 20`. */
function bareName(name: string): string {
  const parts = name.trim().split(/\s+/);
  const end = parts.findIndex(
    (part, index) => index > 0 && (/^(-?\d|\()/.test(part) || FORM_WORDS.has(spellingOf(part))),
  );
  return parts
    .slice(0, end === -1 ? undefined : end)
    .join(' ')
    .replace(/[\s,–-]+$/, '');
}

export function buildLexicon(catalogue: KnownMedicine[]): Lexicon {
  const names = new Map<string, ListedName>();
  for (const product of catalogue) {
    for (const name of new Set([product.name, product.substance].map(bareName))) {
      const key = keyOf(name);
      if (key.length < 3) continue;
      if (!names.has(key)) names.set(key, { name, strengths: [] });
      names.get(key)?.strengths.push(product.strength);
    }
  }
  // A name that many products share is prescribed more often, and is no slip of the catalogue's typist.
  const rarity = ({ strengths }: ListedName): number =>
    Math.max(0, RAREST_NAME_COST - Math.log(strengths.length));
  const listed = spelled(
    Array.from(names, ([key, entry]) => [
      spellingOf(entry.name),
      sequence(costing(rarity(entry)), noting('name', key)),
    ]),
  );
  const strengths = new Set([...new Set(catalogue.map(({ strength }) => strength))].map(normaliseStrength));
  return { row: startOf(either(medicineRow(listed), followingRow)), names, strengths };
}
