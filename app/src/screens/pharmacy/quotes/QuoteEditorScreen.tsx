import type { RequestToQuote } from '@furasira/contract/routes/prescriptions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Notice, PendingScreen, Pill, Screen, SectionLabel } from '../../../components';
import { Photo } from '../../../components/photos/Photo';
import type { ScreenProps } from '../../../hooks/navigation';
import { useMarkSeen } from '../../../hooks/useMarkSeen';
import { useShortScreen } from '../../../hooks/useShortScreen';
import { isUnanswered } from '../../../services/api-error';
import { useRequestToQuote } from '../../../services/quote-requests';
import { colors, radii } from '../../../theme';
import { QuoteDock } from './QuoteDock';
import { QuoteLines } from './QuoteLines';
import { RequestSummary } from './RequestSummary';
import { useWorksheet } from './useWorksheet';

function QuoteForm({ request }: { request: RequestToQuote }): ReactNode {
  const { t } = useTranslation();
  const short = useShortScreen();
  const worksheet = useWorksheet(request.worksheet);
  const [checked, setChecked] = useState(false);
  const lines = worksheet.lines.map(({ answer }) => answer);
  const priced = lines.filter(({ priceXof }) => priceXof > 0).length;
  const complete = priced === lines.length;
  const quoted = request.quotedXof !== null;
  const origin = request.worksheet.some(({ product }) => product)
    ? 'prescriptions.filledFromStock'
    : 'pharmacies.typePrices';
  const [photo] = request.fileRefs;

  return (
    <Screen
      title={t(quoted ? 'prescriptions.yourQuote' : 'prescriptions.makeQuote')}
      pinned={!short && <RequestSummary request={request} />}
      dock={<QuoteDock request={request} worksheet={worksheet} onUnpriced={() => setChecked(true)} />}
    >
      {short && <RequestSummary inline request={request} />}
      {request.note ? <Notice tone="violet" icon="chatbubble-ellipses" text={request.note} /> : null}
      {lines.length > 0 ? (
        <SectionLabel text={t(quoted ? 'prescriptions.awaitingChoice' : origin)}>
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
      {photo && request.lines.length === 0 && (
        <View style={styles.page}>
          <Photo fileRef={photo} size="full" />
        </View>
      )}
    </Screen>
  );
}

export function QuoteEditorScreen({ route, navigation }: ScreenProps<'QuoteEditor'>): ReactNode {
  const { t } = useTranslation();
  const request = useRequestToQuote(route.params.requestId);
  useMarkSeen(route.params.requestId);
  const title = t('prescriptions.makeQuote');

  if (request.error && !isUnanswered(request.error)) {
    return (
      <Screen title={title}>
        <EmptyState
          art="lock"
          title={t('prescriptions.closedTitle')}
          text={t('prescriptions.closedText')}
          action={{
            label: t('prescriptions.backToInbox'),
            onPress: () => navigation.popTo('Tabs', { screen: 'QuoteInbox' }),
          }}
        />
      </Screen>
    );
  }
  return request.data ? (
    <QuoteForm key={request.data.id} request={request.data} />
  ) : (
    <PendingScreen title={title} query={request} />
  );
}

const styles = StyleSheet.create({
  page: { aspectRatio: 3 / 4, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.night },
});
