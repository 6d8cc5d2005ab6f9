import type { ReadLine, RequestLine } from '@furasira/contract/routes/prescriptions';
import { prescribedName } from '../../../components/medicines/prescribed-name';

/** A line as it is edited and sent: its name carries the form that was read, so a syrup is never quoted as tablets. */
export function asWritten(line: ReadLine): RequestLine {
  const { dose, qty, sure } = line;
  return { name: prescribedName(line), dose, qty, sure };
}
