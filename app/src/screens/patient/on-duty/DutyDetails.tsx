import type { PharmacyOnDuty } from '@furasira/contract/routes/pharmacies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ListRow, Pill, Row, WithSpeaker, type PillProps } from '../../../components';
import { formatDutyTime } from '../../../components/pharmacies/duty-time';
import { usePictureMode } from '../../../context/preferences';
import { usePerk } from '../../../context/upgrade';
import { formatKm, pharmacyName, joinFacts } from '../../../i18n/format';
import { callPhone, openDirections } from '../../../utils/links';
import { dutyState, type DutyState } from './duty-state';

const LOOKS: Record<DutyState, Omit<PillProps, 'label'>> = {
  now: { tone: 'good', icon: 'time' },
  tonight: { tone: 'moving', icon: 'moon' },
  over: { tone: 'neutral', icon: 'close-circle' },
};

export function DutyDetails({ pharmacy, now }: { pharmacy: PharmacyOnDuty; now: Date }): ReactNode {
  const { t } = useTranslation();
  const compact = !usePictureMode();
  const { unlock } = usePerk('pharmacyLocations');
  const { start, end, district, distanceKm, position, phone } = pharmacy;
  const state = dutyState(pharmacy, now);
  const name = pharmacyName(pharmacy);
  const where = joinFacts(formatKm(distanceKm), district);
  const hours = t(`pharmacies.hours_${state}`, {
    start: formatDutyTime(start, now),
    end: formatDutyTime(end, now),
  });

  return (
    <>
      <WithSpeaker label={name} spoken={`${name}. ${where}. ${hours}. ${t('pharmacies.spokenCall')}`}>
        <ListRow icon="medkit" tone={LOOKS[state].tone} title={name} subtitle={where} />
      </WithSpeaker>
      <Row>
        <Pill {...LOOKS[state]} label={hours} />
      </Row>
      <Row gap="sm" wrap={compact} style={!compact && styles.stacked}>
        <Button
          compact={compact}
          grow
          icon="call"
          label={t('common.call')}
          onPress={() => callPhone(phone)}
        />
        <Button
          compact={compact}
          grow
          look="soft"
          icon={position ? 'navigate' : 'lock-closed'}
          label={t('common.directions')}
          onPress={() => (position ? openDirections(position) : unlock())}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ stacked: { flexDirection: 'column', alignItems: 'stretch' } });
