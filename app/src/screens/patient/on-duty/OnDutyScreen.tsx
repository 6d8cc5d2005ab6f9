import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  EmergencyBanner,
  EmptyState,
  Hero,
  IconButton,
  List,
  Screen,
  SectionLabel,
} from '../../../components';
import { LockedNotice } from '../../../components/subscriptions/LockedNotice';
import { choosePlace, ensurePlace, usePlace } from '../../../context/place';
import { usePictureMode } from '../../../context/preferences';
import { useNow } from '../../../hooks/useNow';
import { formatKm } from '../../../i18n/format';
import { useOnline } from '../../../services/online';
import { DUTY_STATES, dutyState } from './duty-state';
import { DutyDetails } from './DutyDetails';
import { DutyMap } from './DutyMap';
import { useDutyList } from './useDutyList';

export function OnDutyScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const place = usePlace();
  // Someone who cannot read the map gets the nearest pharmacy's Call button before it.
  const callFirst = usePictureMode();
  const online = useOnline();
  const { query, list } = useDutyList();
  const [asked, setAsked] = useState(false);
  useEffect(() => void ensurePlace().then(() => setAsked(true)), []);

  const title = t('pharmacies.onDuty');
  const changePlace = {
    label: t('places.chooseDistrict'),
    icon: 'location',
    onPress: () => void choosePlace(),
  } as const;
  if (asked && !place && !list) {
    return (
      <Screen title={title} spoken={t('pharmacies.whereText')}>
        <EmptyState
          art="onDuty"
          title={t('pharmacies.where')}
          text={t('pharmacies.whereText')}
          action={changePlace}
        />
      </Screen>
    );
  }

  const groups = DUTY_STATES.map(
    (state) => list?.pharmacies.filter((pharmacy) => dutyState(pharmacy, now) === state) ?? [],
  );
  const firstGroup = groups.find(({ length }) => length > 0) ?? [];
  const [nearest] = firstGroup;
  const headline = nearest
    ? t(`pharmacies.count_${dutyState(nearest, now)}`, { count: firstGroup.length })
    : t('pharmacies.nobodyOnDuty');
  const whyNoList = online ? undefined : t('errors.offline');
  const advice = nearest
    ? `${t('pharmacies.spokenNearest', { distance: formatKm(nearest.distanceKm) })} ${t('pharmacies.spokenCall')}`
    : t('pharmacies.nobodyOnDutyText');
  const map = list && (
    <>
      <DutyMap pharmacies={firstGroup} you={list.place} now={now} />
      <LockedNotice perk="pharmacyLocations" />
    </>
  );

  return (
    <Screen fill title={title} savedAt={list?.savedAt} spoken={list ? `${headline}. ${advice}` : whyNoList}>
      <List
        query={query}
        items={list && groups.flat()}
        empty={{ art: 'onDuty', title: headline, text: advice, action: changePlace }}
        header={
          list &&
          nearest && (
            <>
              <Hero
                overline={list.place.name}
                title={headline}
                trailing={<IconButton look="glass" {...changePlace} />}
              />
              {!callFirst && map}
            </>
          )
        }
        footer={list && <EmergencyBanner />}
        renderItem={(pharmacy) => (
          <Column>
            {groups.some(([first]) => first === pharmacy) && (
              <SectionLabel text={t(`pharmacies.duty_${dutyState(pharmacy, now)}`)} />
            )}
            <Card>
              <DutyDetails pharmacy={pharmacy} now={now} />
            </Card>
            {callFirst && pharmacy === nearest && map}
          </Column>
        )}
      />
    </Screen>
  );
}
