import { normaliseStrength, readStrength, type Form } from '@furasira/contract/rules/medicines';
import { fold } from '@furasira/contract/rules/text';
import { figuresIn, nameKey, readForm, readLabel, unexplainedBy } from './read-label';

export interface ProductText {
  name: string;
  substance?: string | undefined;
  strength?: string | undefined;
  form?: string | undefined;
  pack?: string | undefined;
}

interface Identity {
  form: Form;
  productKey: string;
  /** Shared by the products of one substance, strength and form. */
  groupKey: string;
  substanceKey: string;
}

const AUDIENCE = /adulte|enfant|nourrisson/;

const keyOfWords = (text: string): string => text && nameKey(readLabel(text).words);

/** Lists often leave out the unit when it is mg. */
const keyOfStrength = (text: string): string => normaliseStrength(text).replaceAll('mg', '');

/** Keys that stay the same however a file spells the product. */
export function identifyProduct({
  name,
  substance = '',
  strength = '',
  pack = '',
  ...row
}: ProductText): Identity {
  const form = readForm(row.form, name, strength, pack) ?? 'other';
  const strengthKey = keyOfStrength(strength);
  const figuresOfName = unexplainedBy(readStrength(strength), readStrength(name)).map(({ figure }) => figure);
  const brandKey = (keyOfWords(name) || fold(name)) + (strengthKey ? figuresOfName : figuresIn(name)).join();
  const substanceKey = keyOfWords(substance) || brandKey;
  // Without a strength, only the name and whom it is for say that two products are alike.
  const [audience = ''] = AUDIENCE.exec(fold(`${strength} ${pack}`)) ?? [];
  const kind = `${strengthKey || audience}|${form === 'other' ? keyOfWords(pack) : form}`;
  return {
    form,
    substanceKey,
    productKey: `${brandKey}|${kind}|${figuresIn(pack).join()}`,
    groupKey: `${strengthKey ? substanceKey : brandKey}|${kind}`,
  };
}
