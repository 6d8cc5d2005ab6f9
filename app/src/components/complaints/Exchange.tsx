import type { Complaint } from '@furasira/contract/routes/complaints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatDayAndTime } from '../../i18n/format';
import { colors, sizes } from '../../theme';
import { Art, Avatar, Card, Divider, ListRow, Text } from '../index';

/** The complaint and, once there is one, its reply. The patient and support see the same. */
export function Exchange({
  complaint,
  onOpenOrder,
}: {
  complaint: Complaint;
  onOpenOrder: (orderId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { text, reply, createdAt, closedAt, orderId, orderNumber } = complaint;
  const author = complaint.authorName ?? t('complaints.patient');
  return (
    <>
      <Card>
        <ListRow
          leading={<Avatar name={author} />}
          title={author}
          subtitle={formatDayAndTime(createdAt, now)}
        />
        <Text selectable color={colors.navy}>
          {text}
        </Text>
        {orderId !== null && (
          <>
            <Divider />
            <ListRow
              icon="bag-handle"
              title={t('orders.numbered', { number: orderNumber })}
              onPress={() => onOpenOrder(orderId)}
            />
          </>
        )}
      </Card>
      {closedAt !== null && (
        <Card selected>
          <ListRow
            leading={<Art picture="logo" size={sizes.touch} />}
            title={t('complaints.supportReply')}
            subtitle={formatDayAndTime(closedAt, now)}
          />
          <Text selectable color={colors.navy}>
            {reply}
          </Text>
        </Card>
      )}
    </>
  );
}
