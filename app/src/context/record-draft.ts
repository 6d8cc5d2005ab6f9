import type { RecordItem } from '@furasira/contract/routes/records';
import type { ScreenParams } from '../hooks/navigation';
import { storedValue } from './stored-values';

export interface Draft extends Pick<RecordItem, 'lines' | 'files'> {
  /** The title, or a vaccine's name. */
  name: string;
  date: string | undefined;
  note: string;
}

export interface RecordEdit {
  params: ScreenParams['RecordEditor'];
  draft: Draft;
}

/** The edit as it stood when a picker opened, since Android may kill the app behind one. */
export const interruptedEdit = storedValue<RecordEdit | undefined>('recordEdit', undefined);
