import type { NotificationKind } from '@furasira/contract/rules/notifications';
import type { CallerSocket } from '../realtime';
import type { Tx } from '../transaction';

/** A kind and an id, never words: the app writes the text, so no health data travels in one. */
export interface Notice {
  userId: string;
  kind: NotificationKind;
  subjectId: string;
  /** At once when left out. */
  at?: Date;
}

export interface PushService {
  /** Called for each device that connects. */
  register: (device: CallerSocket) => void;
  schedule: (tx: Tx, ...notices: Notice[]) => Promise<void>;
  /** Withdraws the notices about a subject whose time has not come. */
  cancel: (tx: Tx, subjectId: string) => Promise<void>;
}
