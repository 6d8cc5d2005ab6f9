import { textOf } from '../frames';
import type { Lexicon, ListedName } from './lexicon';
import { textIn, vote, type Look } from './vote';

export interface NameMatch {
  /** A `faint` match is only offered: the name stays as it was read. */
  match: 'sure' | 'likely' | 'faint' | 'none';
  text: string;
  listed: ListedName | undefined;
  suggestions: string[];
  agreeing: Look[];
}

const SURE = { lead: 3, misfit: 3.5 };
const LIKELY = { lead: 1, misfit: 5 };
/** A short name fits any scribble with a few letters changed. */
const MISFIT_PER_LETTER = 0.45;
const MOST_SUGGESTIONS = 3;
const LETTER_LIKE: Record<string, string> = { '0': 'o', '1': 'l', '3': 'z', '5': 's' };

function withoutDigitsInWords(text: string): string {
  return text.replace(/(?<=\p{L})\d(?=(\p{L}))/gu, (digit, next: string) => {
    const letter = LETTER_LIKE[digit] ?? digit;
    return next === next.toUpperCase() ? letter.toUpperCase() : letter;
  });
}

/** The spelling that most looks share, or else the longest: the recogniser drops more letters than it adds. */
function nameAsRead(looks: Look[]): string {
  const texts = looks.flatMap(({ frames, readings }) => {
    const { nameStart, name } = readings[0]?.fields ?? {};
    return nameStart && name ? withoutDigitsInWords(textOf(frames.slice(nameStart.frame, name.frame))) : [];
  });
  const votes = (text: string): number =>
    texts.filter((other) => other.toLowerCase() === text.toLowerCase()).length;
  return texts.toSorted((a, b) => votes(b) - votes(a) || b.length - a.length)[0] ?? '';
}

export function matchName(looks: Look[], { names }: Lexicon): NameMatch {
  const { winner, lead, ranking, agreeing } = vote(looks, textIn('name'));
  const suggestions = ranking.flatMap((key) => names.get(key)?.name ?? []).slice(0, MOST_SUGGESTIONS);
  const misfit = Math.min(
    ...agreeing
      .map(({ readings }) => readings[0]?.fields.name)
      .flatMap((name) => (name?.text === winner ? name.misfit : [])),
  );
  const meets = (bar: typeof SURE): boolean =>
    lead >= bar.lead && misfit <= Math.min(bar.misfit, MISFIT_PER_LETTER * winner.length);
  const listed = names.get(winner);
  if (listed && meets(LIKELY))
    return { match: meets(SURE) ? 'sure' : 'likely', text: listed.name, listed, suggestions, agreeing };
  return {
    match: listed ? 'faint' : 'none',
    text: nameAsRead(agreeing),
    listed: undefined,
    suggestions,
    agreeing,
  };
}
