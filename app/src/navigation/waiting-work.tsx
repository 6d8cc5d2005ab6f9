import { dayOf } from '@furasira/contract/rules/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CountBadge } from '../components/CountBadge';
import { useNow } from '../hooks/useNow';
import { useDeskQueue, useLockedHandovers } from '../services/complaints';
import { useAgenda } from '../services/consultations';
import { useDeliveryOffers, useShift } from '../services/deliveries';
import { useThreads } from '../services/messages';
import { useOrderQueue } from '../services/orders';
import { useQuoteInbox } from '../services/quote-requests';
import { useVisits } from '../services/wellness';

// Each badge counts in the very list that its tab shows, so the two agree and share one request.

function Waiting({ items = [] }: { items: unknown[] | undefined }): ReactNode {
  const { t } = useTranslation();
  const count = items.length;
  return (
    <CountBadge
      accessible
      role="status"
      aria-label={t('common.waiting', { count })}
      count={count}
      style={styles.onIcon}
    />
  );
}

export const RequestsToQuote = (): ReactNode => <Waiting items={useQuoteInbox('waiting').data} />;

export const OrdersToPrepare = (): ReactNode => <Waiting items={useOrderQueue('to_prepare').data} />;

const ParcelsOffered = (): ReactNode => <Waiting items={useDeliveryOffers().data} />;

export function ParcelsToCarry(): ReactNode {
  const shift = useShift().data;
  const inHand = shift?.job ?? shift?.toReturn;
  if (inHand) return <Waiting items={[inHand]} />;
  return shift?.onShift && <ParcelsOffered />;
}

export const PatientsWaiting = (): ReactNode => (
  <Waiting items={useAgenda(dayOf(useNow())).data?.filter(({ status }) => status === 'waiting')} />
);

export const UnreadThreads = (): ReactNode => (
  <Waiting items={useThreads().data?.filter(({ unread }) => unread > 0)} />
);

export const VisitsToConfirm = (): ReactNode => (
  <Waiting items={useVisits().data?.filter(({ status }) => status === 'requested')} />
);

export function CasesToSettle(): ReactNode {
  const complaints = useDeskQueue('open').data ?? [];
  const handovers = useLockedHandovers().data ?? [];
  return <Waiting items={[...complaints, ...handovers]} />;
}

const styles = StyleSheet.create({ onIcon: { top: -2, right: '50%', marginRight: -24 } });
