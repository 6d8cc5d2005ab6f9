import type { Specialty } from '@furasira/contract/rules/slots';
import { fold } from '@furasira/contract/rules/text';

// One name has many spellings: Coulibaly and Kulibali, Diarra and Jara, Sékou and Seku.
const SAME_SOUNDS: [RegExp, string][] = [
  [/ɛ/g, 'e'],
  [/ɔ/g, 'o'],
  [/œ/g, 'oe'],
  [/ŋ/g, 'ng'],
  [/ɲ|ny/g, 'gn'],
  [/ph/g, 'f'],
  [/c(?![eihy])|qu/g, 'k'],
  [/ou/g, 'u'],
  [/y/g, 'i'],
  [/dj|di(?=[aeou])/g, 'j'],
  [/h/g, ''],
  [/(.)\1+/g, '$1'],
];

interface Word {
  spelling: string;
  sound: string;
}

function wordsOf(text: string): Word[] {
  return (
    fold(text)
      .replace(/(?<=\b[mn])['’]/g, '')
      .match(/\p{L}+/gu) ?? []
  ).map((spelling) => ({
    spelling,
    sound: SAME_SOUNDS.reduce((word, [pattern, sound]) => word.replace(pattern, sound), spelling),
  }));
}

const TITLES = new Set(
  'dr docteur doctor dɔgɔtɔrɔ dogotoro medecin pr professeur l le la les un une d de des du pour a an the for'.split(
    ' ',
  ),
);

/** What people call each specialty, in French, English and Bambara. */
const SPECIALTY_WORDS: Partial<Record<Specialty, Word[]>> = {
  general: wordsOf('généralistes médecine générale general practitioner practice gp bana bɛɛ'),
  paediatrics: wordsOf(
    'pédiatres pédiatrie enfants bébé paediatrician paediatrics pediatrician pediatrics children baby denmisɛnw',
  ),
  gynaecology: wordsOf(
    'gynécologues gynécologie femmes grossesse gynaecologist gynaecology gynecologist women pregnancy musow kɔnɔmaya',
  ),
  cardiology: wordsOf('cardiologues cardiologie cœur tension cardiologist heart dusukun tansiyɔn'),
  dermatology: wordsOf('dermatologues dermatologie peau dermatologist skin wolo'),
  diabetology: wordsOf('diabétologues diabétologie diabetes diabetologist jabɛti'),
  ophthalmology: wordsOf('ophtalmologues ophtalmologiste ophtalmologie yeux œil eyes ɲɛ'),
  dentistry: wordsOf('dentistes dents dentistry teeth tooth ɲin'),
};

function beginsOneOf(words: Word[], typed: Word): boolean {
  return words.some(
    ({ spelling, sound }) =>
      spelling.startsWith(typed.spelling) || (typed.sound.length > 2 && sound.startsWith(typed.sound)),
  );
}

/** The doctors for whom each typed word begins a word of their name or of their specialty. */
export function matchDoctors<Doctor extends { name: string | null; specialty: Specialty }>(
  doctors: Doctor[],
  query: string,
): (Doctor & { byName: boolean })[] {
  const typed = wordsOf(query).filter(({ spelling }) => !TITLES.has(spelling));
  if (typed.length === 0)
    return /^\P{L}+$/u.test(query.trim()) ? [] : doctors.map((doctor) => ({ ...doctor, byName: false }));

  return doctors.flatMap((doctor) => {
    const name = wordsOf(doctor.name ?? '');
    const others = typed.filter((word) => !beginsOneOf(name, word));
    const matches = others.every((word) => beginsOneOf(SPECIALTY_WORDS[doctor.specialty] ?? [], word));
    return matches ? { ...doctor, byName: others.length < typed.length } : [];
  });
}
