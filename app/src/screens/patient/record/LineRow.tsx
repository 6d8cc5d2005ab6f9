import type { PrescribedLine } from '@furasira/contract/routes/catalogue';
import type { ReactNode } from 'react';
import { ListRow, Text } from '../../../components';

export function LineRow({ line, onPress }: { line: PrescribedLine; onPress?: () => void }): ReactNode {
  return (
    <ListRow
      title={line.name}
      subtitle={line.dose}
      trailing={<Text variant="heading">{`× ${line.qty}`}</Text>}
      onPress={onPress}
    />
  );
}
