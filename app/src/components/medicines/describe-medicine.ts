import type { Medicine, ReviewedSheet } from '@furasira/contract/routes/catalogue';
import { fold } from '@furasira/contract/rules/text';
import { i18n } from '../../i18n';
import { joinFacts } from '../../i18n/format';

/** "Comprimé · Boîte de 16". Imported packs often begin with the form already. */
export function describePack({ form, pack }: Pick<Medicine, 'form' | 'pack'>): string {
  const formName = i18n.t(`catalogue.form_${form}`);
  return joinFacts(form !== 'other' && !fold(pack).startsWith(fold(formName)) && formName, pack);
}

/** What a brand is made of. A generic's name says so itself. */
export function substanceOfBrand({ name, substance }: Medicine): string | undefined {
  return fold(name) === fold(substance) ? undefined : substance;
}

export function spokenSheet({ uses, warnings }: ReviewedSheet): string {
  return `${uses} ${i18n.t('catalogue.warnings')}. ${warnings}`;
}
