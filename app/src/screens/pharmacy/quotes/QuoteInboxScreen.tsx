import type { ReceivedRequest } from '@furasira/contract/routes/prescriptions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Card, Column, Icon, List, Pill, Row, Screen, Segmented, Text } from '../../../components';
import { Photo } from '../../../components/photos/Photo';
import { useNavigator } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { formatFrancs } from '../../../i18n/format';
import { useQuoteInbox, type InboxBox } from '../../../services/quote-requests';
import { colors } from '../../../theme';
import { useSetupStep } from '../shop/useSetupStep';
import { describeOrigin, describePatient } from './describe-request';

const BOXES = ['waiting', 'quoted'] as const;
const PHOTO_WIDTH = 64;

function RequestCard({ request, now }: { request: ReceivedRequest; now: Date }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const {
    id,
    fileRefs: [photo],
    lines,
    quotedXof,
  } = request;
  const patient = describePatient(request);
  const origin = describeOrigin(request, now);

  return (
    <Card
      label={`${patient}, ${origin}`}
      onPress={() => navigator.navigate('QuoteEditor', { requestId: id })}
    >
      <Row>
        {photo ? (
          <Photo fileRef={photo} size={PHOTO_WIDTH} />
        ) : (
          <ArtDisc picture="doctor" size={PHOTO_WIDTH} />
        )}
        <Column gap="xs" grow>
          <Text variant="heading">{patient}</Text>
          <Text variant="small">{origin}</Text>
          <Row gap="xs" wrap>
            {lines.length > 0 ? (
              <Pill
                tone="violet"
                icon="medkit"
                label={t('prescriptions.medicines', { count: lines.length })}
              />
            ) : (
              <Pill tone="waiting" icon="image" label={t('prescriptions.photoOnly')} />
            )}
            {quotedXof !== null && (
              <Pill tone="good" icon="checkmark-circle" label={formatFrancs(quotedXof)} />
            )}
          </Row>
        </Column>
        <Icon name="chevron-forward" size={18} color={colors.faint} />
      </Row>
      {lines.length > 0 && <Text variant="small">{lines.map(({ name }) => name).join(', ')}</Text>}
    </Card>
  );
}

export function QuoteInboxScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [box, setBox] = useState<InboxBox>('waiting');
  const inbox = useQuoteInbox(box);
  const setup = useSetupStep();
  const title = t('prescriptions.inbox');
  const boxes = BOXES.map((value) => ({ value, label: t(`prescriptions.box_${value}`) }));

  return (
    <Screen
      fill
      title={title}
      pinned={<Segmented capsule label={title} options={boxes} value={box} onChange={setBox} />}
    >
      <List
        query={inbox}
        items={inbox.data}
        empty={
          setup && box === 'waiting'
            ? { art: 'onDuty', title: t('pharmacies.welcome'), ...setup }
            : {
                art: 'inbox',
                title: t(`prescriptions.emptyTitle_${box}`),
                text: t(`prescriptions.emptyText_${box}`),
              }
        }
        renderItem={(request) => <RequestCard request={request} now={now} />}
      />
    </Screen>
  );
}
