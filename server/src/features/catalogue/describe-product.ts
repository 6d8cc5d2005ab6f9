import type { Medicine } from '@furasira/contract/routes/catalogue';
import { FORMS, readStrength } from '@furasira/contract/rules/medicines';
import { familyOf } from './families';
import { identifyProduct, type ProductText } from './identify-product';
import { readLabel, wordsIn } from './read-label';
import { formTerm, nameTerm, quoted } from './terms';

/** A product in a file's own words: "Comprimé", "Médicaments > Dermatologie". */
export interface MedicineRow extends ProductText {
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

const tidy = (text = ''): string => text.replace(/\s+/g, ' ').trim();

/** Everything that the catalogue derives from a row, to tell it from others and to find it. */
export function describeProduct(row: MedicineRow): DescribedProduct {
  const name = tidy(row.name);
  const substance = tidy(row.substance);
  const strength = tidy(row.strength);
  const pack = tidy(row.pack);
  const { form, productKey, groupKey, substanceKey } = identifyProduct(row);
  const family = familyOf(row.family ?? '', substance);

  const quantities = readStrength(strength);
  const words = wordsIn(`${name} ${name.replace(/[-'’]/g, '')} ${substance}`);
  const wholeNames = [name, substance]
    .map((text) => readLabel(text).words)
    .filter(({ length }) => length > 0);
  const terms = [
    ...words,
    ...quantities.flatMap(({ figure, amount }) => [figure, amount]),
    ...wholeNames.map(nameTerm),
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
      productKey,
      groupKey,
      sortName: [...wordsIn(name), ...order].join(' '),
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
