import {
  normaliseStrength,
  readStrength,
  strengthFits,
  type Strength,
} from '@furasira/contract/rules/medicines';
import type { ExtractedLine } from '../../../platform/providers/extractor';
import { trustIn } from '../frames';
import type { Field } from '../search/pattern';
import type { Lexicon } from './lexicon';
import { matchName, type NameMatch } from './match-name';
import { agreedForm } from './read-form';
import { textIn, vote, type Look, type Vote } from './vote';

export interface ParsedRow {
  line: ExtractedLine;
  match: NameMatch['match'];
  /** The recogniser hardly hesitated, as with print. */
  crisp: boolean;
  /** Whether most looks found this on the row. */
  has: (field: Field) => boolean;
}

const OTHER_STRENGTH_COST = 3;
const UNHEARD_OF_STRENGTH_COST = 1.5;
const SURE_STRENGTH_LEAD = 3;
/** No list can confirm a quantity, so it has to be plainer to see than a name or a strength. */
const SURE_QUANTITY_LEAD = { crisp: 3.5, rough: 6 };
const MOST_USUAL_PACKS = 12;
const CRISP_TRUST = 1;
const SPOTLESS_TRUST = 1.17;

/** A catalogue's bare `0,05` would vouch for any unit, so it gives way to its `0,05 %`. */
function knownStrengths(texts: string[]): Strength[] {
  const all = [...new Set(texts)].map(readStrength);
  const withUnit = all.filter((strength) => strength.some(({ unit }) => unit));
  return all.filter((one) => withUnit.includes(one) || !withUnit.some((other) => strengthFits(one, other)));
}

function readDose({ listed, agreeing }: NameMatch, lexicon: Lexicon): Vote & { sure: boolean } {
  const strengths = knownStrengths(listed?.strengths ?? []);
  const isKnown = (dose: string): boolean =>
    dose === '' || strengths.some((known) => strengthFits(readStrength(dose), known));
  function priorCost(dose: string): number {
    if (isKnown(dose)) return 0;
    return (
      (listed ? OTHER_STRENGTH_COST : 0) +
      (lexicon.strengths.has(normaliseStrength(dose)) ? 0 : UNHEARD_OF_STRENGTH_COST)
    );
  }
  const dose = vote(agreeing, textIn('dose'), priorCost);
  return { ...dose, sure: isKnown(dose.winner) && dose.lead >= SURE_STRENGTH_LEAD };
}

function readQuantity(looks: Look[], crisp: boolean): Vote & { sure: boolean } {
  const qty = vote(looks, (reading) => textIn('qty')(reading) || '1');
  const isPlain = qty.unanimous && qty.lead >= SURE_QUANTITY_LEAD[crisp ? 'crisp' : 'rough'];
  return { ...qty, sure: isPlain && Number(qty.winner) <= MOST_USUAL_PACKS };
}

/** What a row says, from one or more looks at it. */
export function parseLine(looks: Look[], lexicon: Lexicon): ParsedRow {
  const trust = Math.max(...looks.map(({ frames }) => trustIn(frames)));
  const crisp = trust >= CRISP_TRUST;
  const name = matchName(looks, lexicon, crisp);
  const dose = readDose(name, lexicon);
  const qty = readQuantity(dose.agreeing, crisp);
  const chosen = qty.agreeing.flatMap(({ readings }) => readings.slice(0, 1));
  const has = (field: Field): boolean =>
    2 * chosen.filter(({ fields }) => fields[field]).length >= looks.length;
  const form = agreedForm(chosen);
  const allFound = has('qty') && (dose.winner !== '' || !name.listed?.strengths.some(Boolean));
  // Unless the row is spotless, a strength or a quantity that was not found may well be there.
  const complete = !has('stray') && (allFound || trust >= SPOTLESS_TRUST);
  const sure = name.match === 'sure' && dose.sure && qty.sure && complete;
  const line = {
    name: name.text,
    dose: dose.winner,
    ...(form && { form }),
    qty: Number(qty.winner),
    sure,
    suggestions: sure ? [] : name.suggestions,
  };
  return { line, match: name.match, crisp, has };
}
