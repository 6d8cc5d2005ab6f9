import type { Availability } from '@furasira/contract/rules/quotes';
import type { ReactNode } from 'react';
import { colors, tones } from '../../theme';
import { Icon, type IconName } from '../Icon';

type Mark = Availability | 'unsure';

const MARKS: Record<Mark, { name: IconName; color: string }> = {
  available: { name: 'checkmark-circle', color: colors.green },
  equivalent: { name: 'sync-circle', color: tones.waiting.text },
  missing: { name: 'remove-circle', color: tones.bad.text },
  unsure: { name: 'help-circle', color: tones.waiting.text },
};

export function LineMark({ mark, size = 24 }: { mark: Mark; size?: number }): ReactNode {
  return <Icon {...MARKS[mark]} size={size} />;
}
