import { fold } from './text';

export const FORMS = [
  'tablet',
  'capsule',
  'effervescent',
  'slow_release',
  'syrup',
  'suspension',
  'sachet',
  'drops',
  'eye_drops',
  'cream',
  'ointment',
  'gel',
  'lotion',
  'spray',
  'inhaler',
  'suppository',
  'pessary',
  'injection',
  'device',
  'other',
] as const;
export type Form = (typeof FORMS)[number];

export const FAMILIES = [
  'pain',
  'malaria',
  'infections',
  'digestion',
  'breathing',
  'allergy',
  'vitamins',
  'skin',
  'eyes',
  'heart',
  'diabetes',
  'women',
  'nerves',
  'supplies',
  'other',
] as const;
export type Family = (typeof FAMILIES)[number];

export const MOST_PRESCRIBED = 99;
export const DOSE_LENGTH = 60;

/** "Doliprane 500 mg" */
export function medicineTitle({ name, strength }: { name: string; strength: string }): string {
  return `${name} ${strength}`.trim();
}

/** One term of a strength: `figure` as written, and `amount` in `unit`, which is empty if none was written. */
interface Quantity {
  figure: number;
  amount: number;
  unit: string;
}
export type Strength = readonly Quantity[];

const UNITS: Record<string, readonly [unit: string, factor: number]> = {
  mg: ['mg', 1],
  g: ['mg', 1000],
  gr: ['mg', 1000],
  gramme: ['mg', 1000],
  mcg: ['mg', 0.001],
  ug: ['mg', 0.001],
  μg: ['mg', 0.001],
  microgramme: ['mg', 0.001],
  ui: ['ui', 1],
  iu: ['ui', 1],
  mui: ['ui', 1_000_000],
  ml: ['ml', 1],
  '%': ['%', 1],
};

const FIGURE = String.raw`[1-9]\d{0,2}(?:[ .]\d00)?[ .]000(?!\d)|\d+(?:[.,]\d+)?`;
const QUANTITY = new RegExp(
  String.raw`\b(${FIGURE})(?: ?(${Object.keys(UNITS).join('|')})s?)?(?![a-z\d])|/ ?(ml)\b`,
  'g',
);

function readFigure(text: string): number {
  return Number(/[ .]000$/.test(text) ? text.replace(/\D/g, '') : text.replace(',', '.'));
}

/** Every quantity in a text. In "20/120 mg" the unit serves both figures; in "250/5 ml" it does not. */
export function readStrength(text: string): Strength {
  const terms = [...fold(text).matchAll(QUANTITY)].map(([, figure = '1', unit, perMl]) => ({
    figure: readFigure(figure),
    written: unit ?? perMl,
  }));
  return terms.map(({ figure, written }, index) => {
    const shared = terms.slice(index).find((term) => term.written && term.written !== 'ml')?.written;
    const [unit, factor] = UNITS[written ?? shared ?? ''] ?? ['', 1];
    return { figure, unit, amount: Number((figure * factor).toPrecision(12)) };
  });
}

/** The folded text without its quantities. */
export function withoutStrength(text: string): string {
  return fold(text).replace(QUANTITY, ' ');
}

/** One spelling for each strength: "1 g" and "1000MG" both give "1000mg". Empty when the text has none. */
export function normaliseStrength(text: string): string {
  return readStrength(text)
    .map(({ amount, unit }) => `${amount}${unit}`)
    .join('/');
}

function sameQuantity(one: Quantity, other: Quantity | undefined): boolean {
  if (!other) return false;
  if (one.unit && other.unit) return one.unit === other.unit && one.amount === other.amount;
  return one.figure === other.figure || one.amount === other.amount;
}

/** Whether what someone wrote names a product's strength. They may leave out the unit, or the volume it is in. */
export function strengthFits(written: Strength, product: Strength): boolean {
  const leftOut = product.slice(written.length);
  return (
    written.every((quantity, index) => sameQuantity(quantity, product[index])) &&
    leftOut.every(({ unit }) => unit === 'ml')
  );
}
