import type { RequestToQuote } from '@furasira/contract/routes/prescriptions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Notice, PendingScreen, Pill, Screen, SectionLabel } from '../../../components';
import type { ScreenProps } from '../../../hooks/navigation';
import { isUnanswered } from '../../../services/api-error';
import { useRequestToQuote } from '../../../services/quote-requests';
import { QuoteDock } from './QuoteDock';
import { QuoteLines } from './QuoteLines';
import { RequestSummary } from './RequestSummary';
import { useWorksheet } from './useWorksheet';

function QuoteForm({ request }: { request: RequestToQuote }): ReactNode {
  const { t } = useTranslation();
  const worksheet = useWorksheet(request.worksheet);
  const [checked, setChecked] = useState(false);
  const lines = worksheet.lines.map(({ answer }) => answer);
  const priced = lines.filter(({ priceXof }) => priceXof > 0).length;
  const complete = priced === lines.length;
  const quoted = request.quotedXof !== null;

  return (
    <Screen
      title={t(quoted ? 'prescriptions.yourQuote' : 'prescriptions.makeQuote')}
      pinned={<RequestSummary request={request} />}
      dock={<QuoteDock request={request} lines={lines} lookingUp={worksheet.lookingUp} onUnpriced={() => setChecked(true)} />}
    >
      {request.note ? <Notice tone="violet" icon="chatbubble-ellipses" text={request.note} /> : null}
      {lines.length > 0 ? (
        <SectionLabel text={t(quoted ? 'prescriptions.awaitingChoice' : 'prescriptions.filledFromStock')}>
          <Pill
            tone={complete ? 'good' : 'waiting'}
            icon={complete ? 'checkmark-circle' : 'alert-circle'}
            label={t('prescriptions.pricedOf', { priced, total: lines.length })}
          />
        </SectionLabel>
      ) : (
        <Notice icon="image" text={t('prescriptions.readThePhoto')} />
      )}
      <QuoteLines worksheet={worksheet} prescribedCount={request.lines.length} checked={checked} />
    </Screen>
  );
}

export function QuoteEditorScreen({ route, navigation }: ScreenProps<'QuoteEditor'>): ReactNode {
  const { t } = useTranslation();
  const request = useRequestToQuote(route.params.requestId);
  const title = t('prescriptions.makeQuote');

  if (request.error && !isUnanswered(request.error)) {
    return (
      <Screen title={title}>
        <EmptyState
          art="lock"
          title={t('prescriptions.closedTitle')}
          text={t('prescriptions.closedText')}
          action={{ label: t('prescriptions.backToInbox'), onPress: () => navigation.popTo('Tabs', { screen: 'QuoteInbox' }) }}
        />
      </Screen>
    );
  }
  return request.data ? <QuoteForm key={request.data.id} request={request.data} /> : <PendingScreen title={title} query={request} />;
}
