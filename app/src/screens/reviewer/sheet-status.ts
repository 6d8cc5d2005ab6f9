import type { SheetStatus } from '@furasira/contract/routes/catalogue';
import type { PillProps } from '../../components';

export const STATUS_LOOKS: Record<SheetStatus, Omit<PillProps, 'label'>> = {
  missing: { tone: 'neutral', icon: 'create-outline' },
  draft: { tone: 'waiting', icon: 'time' },
  approved: { tone: 'good', icon: 'shield-checkmark' },
};

/** `approved` is undefined when nothing is written in that language. */
export function statusOf(approved: boolean | undefined): SheetStatus {
  if (approved === undefined) return 'missing';
  return approved ? 'approved' : 'draft';
}
