import type { Tx } from '../../platform/transaction';

/** A cascade tells nobody, so the staff queues that it may have emptied are reloaded. */
export function announceErasure(tx: Tx): void {
  tx.announce('requests', 'role:pharmacy');
  tx.announce('consultations', 'role:doctor');
  tx.announce('messages', 'role:doctor');
  tx.announce('visits', 'role:provider');
  tx.announce('complaints', 'role:support');
}
