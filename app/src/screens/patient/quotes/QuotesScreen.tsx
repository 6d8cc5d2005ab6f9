import type { PrescriptionRequest, Quote } from '@furasira/contract/routes/prescriptions';
import { REQUEST_RULES } from '@furasira/contract/rules/quotes';
import { shift } from '@furasira/contract/rules/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero, List, PendingScreen, Screen, type EmptyStateProps } from '../../../components';
import { RequestPhoto } from '../../../components/prescriptions/RequestPhoto';
import { useNavigator, type ScreenProps } from '../../../hooks/navigation';
import { useMarkSeen } from '../../../hooks/useMarkSeen';
import { useNow } from '../../../hooks/useNow';
import { formatDuration } from '../../../i18n/format';
import { useChooseQuote, useQuotes, useRequest } from '../../../services/prescriptions';
import { CancelRequest } from './CancelRequest';
import { ChooseButton } from './ChooseButton';
import { ChosenDock } from './ChosenDock';
import { spokenQuote } from './describe-quote';
import { EndedRequest } from './EndedRequest';
import { QuoteCard } from './QuoteCard';

/** What to show before any quote: patience, or the on-duty list when none is likely soon. */
function useWaiting({ sentAt, openPharmacies }: PrescriptionRequest, now: Date): EmptyStateProps {
  const { t } = useTranslation();
  const navigator = useNavigator();
  if (openPharmacies > 0 && now < shift(sentAt ?? now, REQUEST_RULES.patienceMs)) {
    return {
      art: 'onDuty',
      live: true,
      title: t('prescriptions.sentTitle'),
      text: t('prescriptions.sentText', { count: openPharmacies }),
    };
  }
  return {
    art: 'onDuty',
    title: t(openPharmacies > 0 ? 'prescriptions.noAnswerYet' : 'prescriptions.noneOpen'),
    text: t('prescriptions.tryOnDuty'),
    action: {
      icon: 'moon',
      label: t('prescriptions.seeOnDuty'),
      onPress: () => navigator.navigate('OnDuty'),
    },
  };
}

function LiveQuotes({
  request,
  query,
}: {
  request: PrescriptionRequest;
  query: ReturnType<typeof useQuotes>;
}): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const now = useNow();
  const choice = useChooseQuote();
  const waiting = useWaiting(request, now);
  // By pharmacy, so that the selection follows a quote that is revised.
  const [pharmacyId, setPharmacyId] = useState<string>();

  const { id, order, lines, fileRefs, expiresAt } = request;
  const quotes = query.data?.filter((quote) => !order || quote.id === order.quoteId) ?? [];
  const selected = quotes.find(({ pharmacy }) => pharmacy.id === pharmacyId) ?? quotes[0];
  const count = selected
    ? t('prescriptions.quotesReceived', { count: quotes.length })
    : t('prescriptions.awaitingQuotes');
  const headline = order ? t('prescriptions.chosen') : count;
  const advice = order ? '' : t('prescriptions.chooseSpoken');

  const choose = (quote: Quote): void =>
    choice.mutate(
      { params: { id: quote.id }, body: { mode: 'delivery' } },
      { onSuccess: (made) => navigator.navigate('Payment', { orderId: made.id }) },
    );

  return (
    <Screen
      fill
      title={t('prescriptions.quotes')}
      spoken={
        selected
          ? `${headline}. ${spokenQuote(selected)} ${advice}`
          : query.data && `${waiting.title}. ${waiting.text}`
      }
      dock={
        order ? (
          <ChosenDock order={order} />
        ) : (
          selected && <ChooseButton quote={selected} busy={choice.isPending} onChoose={choose} />
        )
      }
    >
      <List
        query={query}
        items={query.data && quotes}
        empty={waiting}
        header={
          <Hero
            leading={<RequestPhoto fileRefs={fileRefs} size={52} />}
            overline={
              lines.length > 0
                ? t('prescriptions.medicines', { count: lines.length })
                : t('prescriptions.title')
            }
            title={headline}
            subtitle={
              order || !selected
                ? undefined
                : t('prescriptions.validFor', {
                    duration: formatDuration(Date.parse(expiresAt) - now.getTime()),
                  })
            }
          />
        }
        footer={order ? undefined : <CancelRequest id={id} />}
        renderItem={(quote) => (
          <QuoteCard
            quote={quote}
            among={quotes}
            selected={quote === selected}
            onSelect={() => setPharmacyId(quote.pharmacy.id)}
          />
        )}
      />
    </Screen>
  );
}

export function QuotesScreen({ route }: ScreenProps<'Quotes'>): ReactNode {
  const { t } = useTranslation();
  const request = useRequest(route.params.requestId);
  const quotes = useQuotes(route.params.requestId);
  useMarkSeen(route.params.requestId);
  if (!request.data) return <PendingScreen title={t('prescriptions.quotes')} query={request} />;

  const { id, status } = request.data;
  if (status === 'expired' || status === 'cancelled') return <EndedRequest id={id} status={status} />;
  return <LiveQuotes request={request.data} query={quotes} />;
}
