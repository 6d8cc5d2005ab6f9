import type { OwnPharmacy } from '@furasira/contract/routes/pharmacies';
import { HOLIDAY } from '@furasira/contract/rules/opening-hours';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  HeaderFrame,
  Headline,
  ListRow,
  Notice,
  PendingScreen,
  Pill,
  Row,
  RowsCard,
  Screen,
  Sheet,
} from '../../../components';
import { spreadsheet, takings, wallClock } from '../../../components/art/pharmacies';
import { foldedMap } from '../../../components/art/places';
import { formatDutyTime } from '../../../components/pharmacies/duty-time';
import { useNavigator } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { formatDayAndTime, formatNumber, formatPhone } from '../../../i18n/format';
import { useOwnPharmacy } from '../../../services/pharmacies';
import { formatHours } from './hours-text';
import { PhoneForm } from './PhoneForm';
import { ShopTile } from './ShopTile';
import { useSetupStep } from './useSetupStep';

function ShopFront({
  pharmacy: { name, district, open, onDuty, unavailable },
}: {
  pharmacy: OwnPharmacy;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderFrame dark>
      <Headline overline={district} title={name} />
      <Row gap="sm" wrap>
        {open ? (
          <Pill tone="good" icon="checkmark-circle" label={t('pharmacies.openNow')} />
        ) : (
          <Pill tone="bad" icon="close-circle" label={t('pharmacies.closedNow')} />
        )}
        {onDuty && <Pill tone="moving" icon="moon" label={t('pharmacies.onDutyNow')} />}
        {unavailable > 0 && (
          <Pill
            tone="waiting"
            icon="alert-circle"
            label={t('pharmacies.soldOutCount', { figure: formatNumber(unavailable) })}
          />
        )}
      </Row>
    </HeaderFrame>
  );
}

function ShopTiles({ pharmacy }: { pharmacy: OwnPharmacy }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const now = useNow();
  const { available, hours, isHoliday, duty, onDuty, district } = pharmacy;
  const today = hours.find(({ weekday }) => weekday === (isHoliday ? HOLIDAY : now.getUTCDay()));
  const dutyFact =
    duty &&
    (onDuty
      ? t('pharmacies.hours_now', { end: formatDutyTime(duty.end, now) })
      : formatDayAndTime(duty.start, now));

  const tiles = [
    [
      'Stock',
      'medicines',
      t('pharmacies.stock'),
      t('pharmacies.availableCount', { count: available, figure: formatNumber(available) }),
    ],
    ['StockImport', spreadsheet, t('pharmacies.import'), t('pharmacies.importFact')],
    [
      'OpeningHours',
      wallClock,
      t('pharmacies.hours'),
      t('pharmacies.todayHours', { hours: formatHours(today) }),
    ],
    ['DutyCalendar', 'calendar', t('pharmacies.duty'), dutyFact ?? t('pharmacies.noDuty')],
    ['Takings', takings, t('pharmacies.takings'), t('pharmacies.takingsFact')],
    ['PharmacyPin', foldedMap, t('pharmacies.pin'), district],
  ] as const;

  return (
    <Row wrap align="stretch">
      {tiles.map(([screen, picture, title, fact]) => (
        <ShopTile
          key={screen}
          picture={picture}
          title={title}
          fact={fact}
          onPress={() => navigator.navigate(screen)}
        />
      ))}
    </Row>
  );
}

export function MyPharmacyScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOwnPharmacy();
  const setup = useSetupStep();
  const [editingPhone, setEditingPhone] = useState(false);
  const pharmacy = query.data;
  if (!pharmacy) return <PendingScreen title={t('tabs.pharmacy')} query={query} />;

  return (
    <Screen title={pharmacy.name} header={<ShopFront pharmacy={pharmacy} />} onRefresh={query.refetch}>
      {setup && (
        <Notice text={setup.text}>
          <Button compact look="outline" {...setup.action} />
        </Notice>
      )}
      <ShopTiles pharmacy={pharmacy} />
      <RowsCard>
        <ListRow
          icon="call"
          tone={pharmacy.phone ? 'violet' : 'waiting'}
          title={t('pharmacies.phone')}
          subtitle={pharmacy.phone ? formatPhone(pharmacy.phone) : t('pharmacies.noPhone')}
          onPress={() => setEditingPhone(true)}
        />
      </RowsCard>
      <Sheet open={editingPhone} onClose={() => setEditingPhone(false)} title={t('pharmacies.phone')}>
        <PhoneForm saved={pharmacy.phone} onSaved={() => setEditingPhone(false)} />
      </Sheet>
    </Screen>
  );
}
