import type { Form } from '@furasira/contract/rules/medicines';
import { i18n } from '../../i18n';

const LEFT_UNSAID: readonly Form[] = ['tablet', 'capsule', 'device', 'other'];

/** As a prescriber writes it, in French: "Amoxicilline sirop". A bare name means tablets or capsules. */
export function prescribedName({ name, form }: { name: string; form?: Form | undefined }): string {
  if (!form || LEFT_UNSAID.includes(form)) return name;
  return `${name} ${i18n.t(`catalogue.form_${form}`, { lng: 'fr' }).toLowerCase()}`;
}
