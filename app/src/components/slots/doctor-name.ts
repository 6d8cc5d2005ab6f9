import { i18n } from '../../i18n';

/** With its title, once, even if the doctor typed it into their name. */
export function doctorName(name: string): string {
  return i18n.t('slots.doctorName', { name: name.replace(/^(dr\.?|docteur|doctor)\s+/i, '') });
}
