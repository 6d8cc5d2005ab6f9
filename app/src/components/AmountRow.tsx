import type { ReactNode } from 'react';
import { formatFrancs } from '../i18n/format';
import { Row } from './Layout';
import { Text } from './Text';

/** A line of a bill. A word, such as "free", may stand in for the amount. */
export function AmountRow({
  label,
  amount,
  total,
}: {
  label: string;
  amount: number | string;
  total?: boolean;
}): ReactNode {
  return (
    <Row>
      <Text variant={total ? 'heading' : 'body'} grow>
        {label}
      </Text>
      <Text variant={total ? 'title' : 'strong'}>
        {typeof amount === 'number' ? formatFrancs(amount) : amount}
      </Text>
    </Row>
  );
}
