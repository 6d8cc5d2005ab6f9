import type { Medicine } from '@furasira/contract/routes/catalogue';
import { strengthFits, type Form, type Strength } from '@furasira/contract/rules/medicines';
import DataLoader from 'dataloader';
import type { Db } from '../../platform/database/connect';
import { MEDICINE_COLUMNS } from './columns';
import { LOOSELY_NAMED } from './forms';
import { identifyProduct } from './identify-product';
import { figuresIn, readForm, readLabel, unexplainedBy, type Label } from './read-label';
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
  term: string;
  strength: Strength;
  packFigures: number[];
}

interface Narrowed {
  products: Product[];
  miss?: Miss;
}

const MEANT_BY_DEFAULT: readonly Form[] = ['tablet', 'capsule'];
// PostgreSQL refuses a term of over 2 kB.
const LONGEST_TERM = 500;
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
  return { medicine, term: nameTerm(words), strength, packFigures };
}

/** The products that have one of these terms for their name or their substance. */
async function findByTerms(db: Db, terms: readonly string[]): Promise<Product[]> {
  const found = await db
    .selectFrom('medicines')
    .select(MEDICINE_COLUMNS)
    .where(hasTerms(terms.map((term) => quoted(term.slice(0, LONGEST_TERM))).join(' | ')))
    .orderBy('form')
    .orderBy('sortName')
    .execute();
  return found.map(toProduct);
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
  const term = nameTerm(label.words);
  const { products, miss } = narrow(await findByTerms(db, [term]), label);
  if (miss) return [];
  return products
    .sort((one, other) => Number(other.term === term) - Number(one.term === term))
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

async function findByKeys(db: Db, keys: readonly string[]): Promise<(Medicine | undefined)[]> {
  const found = await db
    .selectFrom('medicines')
    .select([...MEDICINE_COLUMNS, 'productKey'])
    .where((eb) => eb('productKey', '=', eb.fn.any(eb.val(keys))))
    .execute();
  const byKey = new Map(found.map(({ productKey, ...medicine }) => [productKey, medicine]));
  return keys.map((key) => byKey.get(key));
}

export type Matcher = (row: WrittenMedicine) => Promise<Match>;

/**
 * Finds the one product that each row of a spreadsheet is, or why there is none. Rows asked about together
 * share their queries, and one matcher reads no product twice.
 */
export function createMatcher(db: Db): Matcher {
  const byKey = new DataLoader((keys: readonly string[]) => findByKeys(db, keys));
  const byName = new DataLoader(async (terms: readonly string[]) => {
    const found = await findByTerms(db, terms);
    return terms.map((term) => found.filter((product) => product.term === term));
  });

  return async (row) => {
    const exact = await byKey.load(identifyProduct({ ...row, strength: row.dose }).productKey);
    if (exact) return { outcome: 'matched', medicine: exact };

    const label = read(row);
    const narrowed = narrow(await byName.load(nameTerm(label.words)), label);
    const { products, miss } = narrowed.miss ? narrowed : inPack(narrowed.products, label.packFigures);
    const candidates = products.map(({ medicine }) => medicine);
    const [medicine] = candidates;
    // The one strength that the catalogue knows need not be the one on the shelf.
    const guessed = label.strength.length === 0 && products.some(({ strength }) => strength.length > 0);
    return medicine && !miss && !guessed && candidates.length === 1
      ? { outcome: 'matched', medicine }
      : { outcome: miss ?? 'ambiguous', candidates };
  };
}
