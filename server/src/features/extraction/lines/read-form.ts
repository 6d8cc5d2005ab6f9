import type { Form } from '@furasira/contract/rules/medicines';
import { formNamed } from '../../catalogue/forms';
import { spellingOf } from '../grammar/spelling';
import type { Reading } from '../search/search';
import { textIn } from './vote';

const IN_FULL: Record<string, string> = { sp: 'sirop', ov: 'ovule', ces: 'comprime', cpes: 'comprime' };

function formIn(reading: Reading): Form | undefined {
  const words = spellingOf(textIn('form')(reading)).split(' ');
  const form = formNamed(words.map((word) => IN_FULL[word] ?? word));
  if (form !== 'gel') return form;
  // The accent of "gél", a capsule, cannot be relied on: only the strength tells it from a gel.
  const dose = textIn('dose')(reading);
  if (dose === '') return undefined;
  return dose.endsWith('%') ? 'gel' : 'capsule';
}

/** The form that most readings agree on. */
export function agreedForm(readings: Reading[]): Form | undefined {
  const forms = readings.map(formIn);
  return forms.find((one) => 2 * forms.filter((other) => other === one).length > forms.length);
}
