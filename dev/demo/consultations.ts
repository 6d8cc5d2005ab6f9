import type { Tx } from '@furasira/server/platform/transaction';
import type { Cast } from './people';

export async function seedConsultations(_tx: Tx, _cast: Cast): Promise<void> {}
