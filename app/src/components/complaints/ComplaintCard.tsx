import type { ComplaintSummary } from '@furasira/contract/routes/complaints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatAgo, joinFacts } from '../../i18n/format';
import { Card, Column, Pill, Row, Text, WithSpeaker, type PillProps } from '../index';

const LOOKS: Record<ComplaintSummary['status'], Omit<PillProps, 'label'>> = {
  received: { tone: 'waiting', icon: 'mail' },
  in_review: { tone: 'moving', icon: 'search' },
  closed: { tone: 'good', icon: 'checkmark-circle' },
};

interface Props {
  complaint: ComplaintSummary;
  showAuthor?: boolean;
  onPress: () => void;
}

export function ComplaintCard({ complaint, showAuthor, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { subject, status, authorName, orderNumber, createdAt } = complaint;
  const statusName = t(`complaints.status_${status}`);
  const facts = joinFacts(
    showAuthor && authorName,
    orderNumber !== null && t('orders.numbered', { number: orderNumber }),
  );

  return (
    <WithSpeaker label={subject} spoken={`${subject}. ${statusName}`}>
      <Card label={`${subject}, ${statusName}`} onPress={onPress}>
        <Row wrap justify="space-between" gap="sm">
          <Pill label={statusName} {...LOOKS[status]} />
          <Text variant="small">{formatAgo(createdAt, now)}</Text>
        </Row>
        <Column gap="xs">
          <Text variant="heading">{subject}</Text>
          {facts ? <Text variant="small">{facts}</Text> : null}
        </Column>
      </Card>
    </WithSpeaker>
  );
}
