import type { RecordItem } from '@furasira/contract/routes/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ArtDisc,
  Button,
  Card,
  EmptyState,
  Hero,
  PendingScreen,
  Row,
  RowsCard,
  Screen,
  SectionLabel,
  Text,
} from '../../../components';
import { ConfirmButton } from '../../../components/forms/ConfirmButton';
import { recordDrawings } from '../../../components/art/records';
import { PrescribedRow } from '../../../components/consultations/PrescriptionBody';
import { useNavigator, type ScreenParams, type ScreenProps } from '../../../hooks/navigation';
import { formatDate } from '../../../i18n/format';
import { useDeleteRecordItem, useRecord } from '../../../services/records';
import { FileRows } from './FileRows';
import { protectionOf, titleOf } from './item-words';
import { RecordGate } from './RecordGate';
import { usePrescriptionStep } from './usePrescriptionStep';

function Contents({ item }: { item: RecordItem }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Hero
        leading={<ArtDisc picture={recordDrawings[item.type]} size={64} />}
        overline={formatDate(item.date)}
        title={titleOf(item)}
        subtitle={item.doctorPrescriptionId ? t('records.fromDoctor') : protectionOf(item.vaccineName ?? '')}
      />
      {item.lines.length > 0 && (
        <>
          <SectionLabel text={t('records.medicines')} />
          <RowsCard>
            {item.lines.map((line, index) => (
              <PrescribedRow key={index} line={line} />
            ))}
          </RowsCard>
        </>
      )}
      {item.files.length > 0 && <SectionLabel text={t('records.files')} />}
      <FileRows files={item.files} />
      {item.note !== null && (
        <>
          <SectionLabel text={t('records.note')} />
          <Card>
            <Text selectable>{item.note}</Text>
          </Card>
        </>
      )}
    </>
  );
}

function OpenItem({ profileId, itemId }: ScreenParams['RecordItem']): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const record = useRecord(profileId);
  const remove = useDeleteRecordItem();

  const item = record.data?.find(({ id }) => id === itemId);
  const step = usePrescriptionStep(item);
  if (!item) {
    return record.data && remove.isIdle ? (
      <Screen title={t('records.title')} spoken={t('records.goneTitle')}>
        <EmptyState art="record" title={t('records.goneTitle')} text={t('records.goneText')} />
      </Screen>
    ) : (
      <PendingScreen title={t('records.title')} query={record} />
    );
  }

  const { type } = item;
  const about = t('records.spokenItem', { title: titleOf(item), date: formatDate(item.date) });
  return (
    <Screen
      title={t(`records.one_${type}`)}
      spoken={step ? `${about} ${step.spoken}` : about}
      savedAt={record.dataUpdatedAt}
      dock={step && <Button {...step} />}
    >
      <Contents item={item} />
      <Row wrap>
        {!item.doctorPrescriptionId && (
          <Button
            grow
            compact
            look="outline"
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigator.navigate('RecordEditor', { profileId, type, item })}
          />
        )}
        <ConfirmButton
          grow
          compact
          look="dangerSoft"
          icon="trash-outline"
          label={t('common.delete')}
          question={t('records.deleteTitle')}
          consequence={t('records.deleteText')}
          yes={{ label: t('common.delete') }}
          busy={remove.isPending}
          onConfirm={() => remove.mutate({ params: { id: itemId } }, { onSuccess: () => navigator.goBack() })}
        />
      </Row>
    </Screen>
  );
}

export function RecordItemScreen({ route: { params } }: ScreenProps<'RecordItem'>): ReactNode {
  return (
    <RecordGate profileId={params.profileId}>
      <OpenItem {...params} />
    </RecordGate>
  );
}
