import type { Payment, Refund } from '@furasira/contract/routes/orders';
import type { Moment } from '@furasira/contract/rules/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatDayAndTime, formatFrancs } from '../../i18n/format';
import { RowsCard } from '../Card';
import { Column, Row } from '../Layout';
import { Pill, type PillProps } from '../Pill';
import { Text } from '../Text';

type Status = Payment['status'] | Refund['status'];

const LOOKS: Record<Status, Omit<PillProps, 'label'>> = {
  pending: { tone: 'waiting', icon: 'hourglass-outline' },
  succeeded: { tone: 'good', icon: 'checkmark-circle' },
  failed: { tone: 'bad', icon: 'close-circle' },
  owed: { tone: 'waiting', icon: 'hourglass-outline' },
  settled: { tone: 'good', icon: 'arrow-undo' },
};

function Movement({
  title,
  amountXof,
  status,
  at,
}: {
  title: string;
  amountXof: number;
  status: Status;
  at: Moment;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Column gap="xs">
      <Row>
        <Text variant="strong" grow>
          {title}
        </Text>
        <Text variant="strong">{formatFrancs(amountXof)}</Text>
      </Row>
      <Row>
        <Text variant="small" grow>
          {formatDayAndTime(at, now)}
        </Text>
        <Pill label={t(`orders.money_${status}`)} {...LOOKS[status]} />
      </Row>
    </Column>
  );
}

/** A card with an order's payment attempts and refunds, or nothing when it has none. */
export function PaymentsList({ payments, refunds }: { payments: Payment[]; refunds: Refund[] }): ReactNode {
  const { t } = useTranslation();
  if (payments.length === 0) return null;
  return (
    <RowsCard>
      {payments.map((payment) => (
        <Movement key={payment.id} title={t(`orders.method_${payment.method}`)} {...payment} />
      ))}
      {refunds.map((refund) => (
        <Movement key={refund.id} title={t(`orders.refund_${refund.reason}`)} {...refund} />
      ))}
    </RowsCard>
  );
}
