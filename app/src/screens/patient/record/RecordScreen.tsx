import { RECORD_TYPES, type RecordType } from '@furasira/contract/rules/records';
import { hasVaccineCard } from '@furasira/contract/rules/vaccines';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  List,
  Screen,
  SectionLabel,
  Segmented,
  type ButtonProps,
  type IconName,
} from '../../../components';
import { recordDrawings } from '../../../components/art/records';
import { PatientPicker } from '../../../components/family/PatientPicker';
import { useActivePatient } from '../../../context/active-patient';
import { useLockStage } from '../../../context/record-lock';
import { useNavigator } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { useRecord } from '../../../services/records';
import { ItemCard } from './ItemCard';
import { LockSheet } from './lock/LockSheet';
import { RecordGate } from './RecordGate';
import { VaccineCard } from './VaccineCard';

const ICONS: Record<RecordType, IconName> = {
  prescription: 'document-text',
  report: 'flask',
  vaccine: 'shield-checkmark',
};

function OpenRecord(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const now = useNow();
  const patient = useActivePatient();
  const record = useRecord(patient.profileId);
  const [type, setType] = useState<RecordType>('prescription');
  const [settingLock, setSettingLock] = useState(false);
  const hasLock = useLockStage() === 'open';

  const items = record.data?.filter((item) => item.type === type);
  const add: ButtonProps = {
    label: t(`records.add_${type}`),
    icon: 'add-circle',
    onPress: () => navigator.navigate('RecordEditor', { profileId: patient.profileId, type }),
  };

  return (
    <Screen
      fill
      title={t('tabs.record')}
      spoken={`${t(`records.tab_${type}`)}. ${t('records.spokenRecord', { name: patient.name })}`}
      savedAt={record.dataUpdatedAt}
      action={
        hasLock
          ? { icon: 'lock-open-outline', label: t('records.lock'), onPress: () => setSettingLock(true) }
          : undefined
      }
    >
      <List
        query={record}
        items={items}
        renderItem={(item) => <ItemCard item={item} />}
        empty={{
          art: recordDrawings[type],
          title: t(`records.none_${type}`),
          text: t(`records.hint_${type}`),
          action: add,
        }}
        header={
          <>
            <PatientPicker />
            <Segmented
              label={t('records.title')}
              options={RECORD_TYPES.map((value) => ({
                value,
                label: t(`records.tab_${value}`),
                icon: ICONS[value],
              }))}
              value={type}
              onChange={setType}
            />
            {items && type === 'vaccine' && hasVaccineCard(patient.birthDate, now) && (
              <VaccineCard child={patient} given={items} />
            )}
            {items && items.length > 0 && (
              <>
                <Button look="soft" {...add} />
                <SectionLabel text={t('records.count', { count: items.length })} />
              </>
            )}
          </>
        }
      />
      <LockSheet open={settingLock} onClose={() => setSettingLock(false)} />
    </Screen>
  );
}

export function RecordScreen(): ReactNode {
  return (
    <RecordGate profileId={useActivePatient().profileId}>
      <OpenRecord />
    </RecordGate>
  );
}
