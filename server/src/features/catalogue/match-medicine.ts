import type { Medicine } from '@furasira/contract/routes/catalogue';
import { strengthFits, type Form, type Strength } from '@furasira/contract/rules/medicines';
import type { Db } from '../../platform/database/connect';
import { MEDICINE_COLUMNS } from './columns';
import { LOOSELY_NAMED } from './forms';
import { identifyProduct } from './identify-product';
import { figuresIn, nameKey, readForm, readLabel, unexplainedBy, type Label } from './read-label';
import { hasTerms, nameTerm, quoted } from './terms';

/** A medicine as someone wrote it. `name` may hold the strength, form and pack too. */
export interface WrittenMedicine {
  name: string;
  dose?: string | undefined;
  form?: string | undefined;
  pack?: string | undefined;
}

type Miss = 'unknown' | 'other_strength' | 'other_form' | 'other_pack' | 'ambiguous';
export type Match = { outcome: 'matched'; medicine: Medicine } | { outcome: Miss; candidates: Medicine[] };

interface Product {
  medicine: Medicine;
  key: string;
  strength: Strength;
  packFigures: number[];
}

interface Narrowed {
  products: Product[];
  miss?: Miss;
}

const MEANT_BY_DEFAULT: readonly Form[] = ['tablet', 'capsule'];
const VARIANT = /^(?:enfant|nourrisson|pediatrique|forte)$/;

function read({ name, dose = '', form, pack = '' }: WrittenMedicine): Label {
  const inName = readLabel(name);
  const inDose = readLabel(dose);
  // What the dose leaves unexplained is kept, a garbled figure as a word, so that a doubtful line fits nothing.
  return {
    words: [...inName.words, ...inDose.words.filter((word) => VARIANT.test(word) || /\d/.test(word))],
    strength: [...unexplainedBy(inDose.strength, inName.strength), ...inDose.strength],
    form: readForm(form, name, dose, pack),
    packFigures: pack ? figuresIn(pack) : inName.packFigures,
  };
}

function toProduct(medicine: Medicine): Product {
  const { words, strength, packFigures } = read({ ...medicine, dose: medicine.strength });
  return { medicine, key: nameKey(words), strength, packFigures };
}

/** Those that pass the test, or all of them if none does. */
function preferring(products: Product[], test: (product: Product) => boolean): Product[] {
  const preferred = products.filter(test);
  return preferred.length > 0 ? preferred : products;
}

function inForm(products: Product[], form: Form | undefined): Product[] {
  if (!form) return products;
  const meant = [form, 'other', ...(LOOSELY_NAMED[form] ?? [])];
  const possible = products.filter(({ medicine }) => meant.includes(medicine.form));
  return preferring(possible, ({ medicine }) => medicine.form === form);
}

/** Narrows the products of one name to those that a label means, or says at which step that failed. */
function narrow(named: Product[], { strength, form }: Label): Narrowed {
  if (named.length === 0) return { products: [], miss: 'unknown' };
  const dosed = named.filter((product) => strength.length === 0 || strengthFits(strength, product.strength));
  if (dosed.length === 0) return { products: named, miss: 'other_strength' };
  const formed = inForm(dosed, form);
  if (formed.length === 0) return { products: dosed, miss: 'other_form' };

  const products =
    strength.length === 0
      ? formed
      : preferring(
          preferring(formed, (product) => product.strength.length === strength.length),
          ({ medicine }) => MEANT_BY_DEFAULT.includes(medicine.form),
        );
  const oneStrength = products.every((one) =>
    products.every((other) => strengthFits(one.strength, other.strength)),
  );
  return oneStrength ? { products } : { products, miss: 'ambiguous' };
}

/**
 * The products that a prescribed line names, never of another strength. A brand names itself; a generic name
 * names the generic, then its brands. A line that leaves the strength open between several names nothing.
 */
export async function matchMedicines(db: Db, line: WrittenMedicine): Promise<Medicine[]> {
  const label = read(line);
  const key = nameKey(label.words);
  const named = await db
    .selectFrom('medicines')
    .select(MEDICINE_COLUMNS)
    .where(hasTerms(quoted(nameTerm(label.words))))
    .orderBy('form')
    .orderBy('sortName')
    .execute();
  const { products, miss } = narrow(named.map(toProduct), label);
  if (miss) return [];
  return products
    .sort((one, other) => Number(other.key === key) - Number(one.key === key))
    .map(({ medicine }) => medicine);
}

/** "B/6" may be a box of 6 ampoules of 2 ml, and "3 x 10" is a box of 30. An unknown pack may be any. */
function packsAgree(one: number[], other: number[]): boolean {
  const within = (part: number[], whole: number[]): boolean => part.every((figure) => whole.includes(figure));
  const size = (figures: number[]): number => figures.reduce((product, figure) => product * figure, 1);
  return within(one, other) || within(other, one) || size(one) === size(other);
}

function inPack(products: Product[], figures: number[]): Narrowed {
  const possible = products.filter(({ packFigures }) => packsAgree(figures, packFigures));
  if (possible.length === 0) return { products, miss: 'other_pack' };
  return {
    products: preferring(possible, ({ packFigures }) => packFigures.join() === figures.join()),
  };
}

/** Reads the catalogue once, to find the one product that each row of a spreadsheet is, or why there is none. */
export async function loadMatcher(db: Db): Promise<(row: WrittenMedicine) => Match> {
  const catalogue = await db
    .selectFrom('medicines')
    .select(MEDICINE_COLUMNS)
    .select('productKey')
    .orderBy('sortName')
    .execute();
  const byKey = new Map<string, Medicine>();
  const byName = new Map<string, Product[]>();
  for (const { productKey, ...medicine } of catalogue) {
    byKey.set(productKey, medicine);
    const product = toProduct(medicine);
    byName.set(product.key, [...(byName.get(product.key) ?? []), product]);
  }

  return (row) => {
    const exact = byKey.get(identifyProduct({ ...row, strength: row.dose }).productKey);
    if (exact) return { outcome: 'matched', medicine: exact };

    const label = read(row);
    const narrowed = narrow(byName.get(nameKey(label.words)) ?? [], label);
    const { products, miss } = narrowed.miss ? narrowed : inPack(narrowed.products, label.packFigures);
    const candidates = products.map(({ medicine }) => medicine);
    const [medicine] = candidates;
    return medicine && !miss && candidates.length === 1
      ? { outcome: 'matched', medicine }
      : { outcome: miss ?? 'ambiguous', candidates };
  };
}
