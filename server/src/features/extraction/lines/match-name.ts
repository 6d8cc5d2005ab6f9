import { textOf } from '../frames';
import { keyOf, type Lexicon, type ListedName } from './lexicon';
import { textIn, vote, type Look } from './vote';

export interface NameMatch {
  /** A `faint` match is only offered: the name stays as it was read. */
  match: 'sure' | 'likely' | 'faint' | 'none';
  text: string;
  listed: ListedName | undefined;
  suggestions: string[];
  agreeing: Look[];
}

// A short name fits any scribble once a few letters are changed, hence the limit per letter.
const SURE = { lead: 3, misfit: 4, misfitPerLetter: 0.4 };
const LIKELY = { lead: 1, misfit: 6, misfitPerLetter: 0.6 };
const MOST_SUGGESTIONS = 3;
const LETTER_LIKE: Record<string, string> = { '0': 'o', '1': 'l', '3': 'z', '5': 's' };

function withoutDigitsInWords(text: string): string {
  return text.replace(/(?<=\p{L})\d(?=(\p{L}))/gu, (digit, next: string) => {
    const letter = LETTER_LIKE[digit] ?? digit;
    return next === next.toUpperCase() ? letter.toUpperCase() : letter;
  });
}

function spellingsIn(looks: Look[]): string[] {
  return looks.flatMap(({ frames, readings }) => {
    const { nameStart, nameEnd } = readings[0]?.fields ?? {};
    return nameStart && nameEnd
      ? withoutDigitsInWords(textOf(frames.slice(nameStart.frame, nameEnd.frame)))
      : [];
  });
}

/** The spelling that most looks share, or else the longest: the recogniser drops more letters than it adds. */
function commonest(texts: string[]): string {
  const votes = (text: string): number => texts.filter((other) => keyOf(other) === keyOf(text)).length;
  return texts.toSorted((a, b) => votes(b) - votes(a) || b.length - a.length)[0] ?? '';
}

export function matchName(looks: Look[], { names }: Lexicon, crisp: boolean): NameMatch {
  const { winner, lead, ranking, agreeing } = vote(looks, textIn('name'));
  const suggestions = ranking.flatMap((key) => names.get(key)?.name ?? []).slice(0, MOST_SUGGESTIONS);
  const chosen = agreeing.flatMap(({ readings }) => readings[0]?.fields ?? []);
  const spellings = spellingsIn(agreeing);
  const hasExtraWord =
    crisp && chosen.every(({ extraWord }) => extraWord) && new Set(spellings.map(keyOf)).size === 1;
  const misfit = Math.min(...chosen.flatMap(({ name }) => (name?.text === winner ? name.misfit : [])));
  const meets = (bar: typeof SURE): boolean =>
    lead >= bar.lead && misfit <= Math.min(bar.misfit, bar.misfitPerLetter * winner.length);

  const listed = names.get(winner);
  if (listed && meets(LIKELY) && !hasExtraWord) {
    return { match: meets(SURE) ? 'sure' : 'likely', text: listed.name, listed, suggestions, agreeing };
  }
  return {
    match: listed ? 'faint' : 'none',
    text: commonest(spellings),
    listed: undefined,
    suggestions,
    agreeing,
  };
}
