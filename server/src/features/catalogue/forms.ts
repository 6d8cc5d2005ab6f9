import type { Form } from '@furasira/contract/rules/medicines';

/** How prescribers and spreadsheets name each form. The more telling come first: "cp eff" is effervescent. */
const FORM_NAMES: readonly (readonly [Form, string])[] = [
  ['device', 'dispositif device'],
  ['injection', 'injectable injection inj perfusion perf iv im'],
  ['eye_drops', 'collyre'],
  ['pessary', 'ovule vaginal vaginale pessary'],
  ['suppository', 'suppositoire suppo supp suppository'],
  ['inhaler', 'inhalateur inhalation aerosol inhaler'],
  ['spray', 'spray pulverisation'],
  ['effervescent', 'effervescent efferv eff'],
  ['slow_release', 'lp lm sr xr mr retard liberation prolongee modifiee slow release'],
  ['sachet', 'sachet sach'],
  ['drops', 'goutte gtte gtt drop'],
  ['syrup', 'sirop sir syrup'],
  ['suspension', 'suspension susp buvable buv'],
  ['tablet', 'comprime cp cpr comp cpm tablet tab'],
  ['capsule', 'gelule gelu gle capsule cap'],
  ['cream', 'creme cream'],
  ['ointment', 'pommade pde pom ointment'],
  ['gel', 'gel'],
  ['lotion', 'lotion shampooing dermique cutanee'],
];

const RANKS = new Map(FORM_NAMES.flatMap(([, names], rank) => names.split(' ').map((name) => [name, rank])));

function rankOf(word: string): number {
  return RANKS.get(word) ?? RANKS.get(word.replace(/s$/, '')) ?? Infinity;
}

export function isFormWord(word: string): boolean {
  return rankOf(word) < Infinity;
}

export function formNamed(words: readonly string[]): Form | undefined {
  return FORM_NAMES[Math.min(...words.map(rankOf))]?.[0];
}

export function formsStartingWith(typed: string): Form[] {
  return FORM_NAMES.filter(([, names]) => ` ${names}`.includes(` ${typed}`)).map(([form]) => form);
}

/** What else people mean by a form's name. "Gél." is a capsule, and loses its accent in capitals. */
export const LOOSELY_NAMED: Partial<Record<Form, readonly Form[]>> = {
  tablet: ['capsule', 'effervescent'],
  capsule: ['tablet'],
  syrup: ['suspension'],
  suspension: ['syrup'],
  drops: ['eye_drops'],
  cream: ['ointment'],
  ointment: ['cream'],
  gel: ['capsule'],
  spray: ['inhaler'],
};
