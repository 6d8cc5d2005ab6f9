import type { Medicine } from '@furasira/contract/routes/catalogue';
import { FORMS, normaliseStrength, readStrength } from '@furasira/contract/rules/medicines';
import { fold } from '@furasira/contract/rules/text';
import { familyOf } from './families';
import { figuresIn, nameKey, readForm, readLabel, wordsIn } from './read-label';
import { formTerm, nameTerm, quoted } from './terms';

/** A product in a file's own words: "Comprimé", "Médicaments > Dermatologie". */
export interface MedicineRow {
  name: string;
  substance?: string | undefined;
  strength?: string | undefined;
  form?: string | undefined;
  pack?: string | undefined;
  family?: string | undefined;
  prescriptionOnly?: boolean | undefined;
}

export interface DescribedProduct {
  columns: Omit<Medicine, 'id' | 'prescriptionOnly'> &
    Record<'productKey' | 'groupKey' | 'sortName' | 'terms', string>;
  substance: Pick<Medicine, 'name' | 'family'> & Record<'key' | 'sortName', string>;
  words: string[];
  prescriptionOnly: boolean | undefined;
}

const AUDIENCE = /adulte|enfant|nourrisson/;

const tidy = (text = ''): string => text.replace(/\s+/g, ' ').trim();

/** Lists often leave out the unit when it is mg. */
const keyOfStrength = (text: string): string => normaliseStrength(text).replaceAll('mg', '');

/** Everything that the catalogue derives from a row, to tell it from others and to find it. */
export function describeProduct(row: MedicineRow): DescribedProduct {
  const name = tidy(row.name);
  const substance = tidy(row.substance);
  const strength = tidy(row.strength);
  const pack = tidy(row.pack);
  const form = readForm(row.form, name, strength, pack) ?? 'other';
  const family = familyOf(row.family ?? '', substance);

  const spelling = wordsIn(name).join(' ');
  const label = readLabel(name);
  const brandKey = (nameKey(label.words) || spelling) + (strength ? '' : keyOfStrength(name));
  const substanceWords = readLabel(substance).words;
  const substanceKey = nameKey(substanceWords) || brandKey;
  const strengthKey = keyOfStrength(strength);
  // Without a strength, only the name and whom it is for say that two products are alike.
  const [audience = ''] = AUDIENCE.exec(fold(`${strength} ${pack}`)) ?? [];
  const formKey = form === 'other' ? nameKey(readLabel(pack).words) : form;
  const quantities = readStrength(strength);
  const words = wordsIn(`${name} ${name.replace(/[-'’]/g, '')} ${substance}`);
  const terms = [
    ...words,
    ...quantities.flatMap(({ figure, amount }) => [figure, amount]),
    ...[label.words, substanceWords].filter(({ length }) => length > 0).map(nameTerm),
    formTerm(form),
  ];
  const order = [FORMS.indexOf(form), quantities[0]?.amount ?? 0].map((rank) =>
    rank.toFixed(3).padStart(12, '0'),
  );

  return {
    columns: {
      name,
      substance,
      strength,
      form,
      pack,
      family,
      productKey: [brandKey, strengthKey || audience, formKey, figuresIn(pack)].join('|'),
      groupKey: [strengthKey ? substanceKey : brandKey, strengthKey || audience, formKey].join('|'),
      sortName: [spelling, ...order].join(' '),
      terms: terms.map(quoted).join(' '),
    },
    substance: {
      key: substanceKey,
      name: substance || name,
      sortName: wordsIn(substance || name).join(' '),
      family,
    },
    words: words.filter((word) => /^\p{L}{3,60}$/u.test(word)),
    prescriptionOnly: row.prescriptionOnly,
  };
}
