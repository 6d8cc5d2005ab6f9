import type { Medicine, ReviewedSheet } from '@furasira/contract/routes/catalogue';
import { medicineTitle } from '@furasira/contract/rules/medicines';
import { fold } from '@furasira/contract/rules/text';
import type { Spoken } from '../../hooks/useSpeak';
import { i18n } from '../../i18n';
import { joinFacts } from '../../i18n/format';

/** No-break spaces keep "500 mg" and "Boîte de 16" whole at the end of a line. */
const keptWhole = (text: string): string =>
  text.replace(/(?: de )?\d[\d,]* ?/g, (figure) => figure.replace(/ /g, '\u00a0'));

export const shownTitle = ({ name, strength }: Medicine): string =>
  medicineTitle({ name, strength: keptWhole(strength) });

/** "Comprimé · Boîte de 16". Imported packs often begin with the form already. */
export function describePack({ form, pack }: Pick<Medicine, 'form' | 'pack'>): string {
  const formName = i18n.t(`catalogue.form_${form}`);
  return joinFacts(form !== 'other' && !fold(pack).startsWith(fold(formName)) && formName, keptWhole(pack));
}

/** "Hydrochlorothiazide" needs the whole width of a small phone. */
export const fitsBesidePicture = (name: string): boolean => !/[^\s-]{15}/.test(name);

/** What a brand is made of. A generic's name says so itself. */
export function substanceOfBrand({ name, substance }: Medicine): string | undefined {
  return fold(name) === fold(substance) ? undefined : substance;
}

/** In the sheet's own language, which is French where it has no translation. */
export function spokenSheet(name: string, { uses, warnings, language }: ReviewedSheet): Spoken {
  return { language, text: `${name}. ${uses} ${warnings}` };
}
