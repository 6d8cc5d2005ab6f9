import { SCHEDULE_DAYS } from '@furasira/contract/rules/opening-hours';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Detail, ListRow, PendingScreen, Pill, RowsCard, Screen, Sheet } from '../../../components';
import { useOwnPharmacy } from '../../../services/pharmacies';
import { DayHoursForm } from './DayHoursForm';
import { formatHours, scheduleDayName } from './hours-text';

export function HoursScreen(): ReactNode {
  const { t } = useTranslation();
  const pharmacy = useOwnPharmacy();
  const [edit, setEdit] = useState({ open: false, weekday: 1 });
  const close = (): void => setEdit({ ...edit, open: false });
  if (!pharmacy.data) return <PendingScreen title={t('pharmacies.hours')} query={pharmacy} />;

  const week = pharmacy.data.hours;
  return (
    <Screen title={t('pharmacies.hours')}>
      <RowsCard>
        {SCHEDULE_DAYS.map((weekday) => {
          const hours = week.find((day) => day.weekday === weekday);
          return (
            <ListRow
              key={weekday}
              title={scheduleDayName(weekday)}
              trailing={
                <Pill
                  tone={hours ? 'good' : 'neutral'}
                  icon={hours ? 'time' : 'close-circle'}
                  label={formatHours(hours)}
                />
              }
              onPress={() => setEdit({ open: true, weekday })}
            />
          );
        })}
      </RowsCard>
      <Detail centered>{t('pharmacies.hoursNote')}</Detail>
      <Sheet open={edit.open} onClose={close} title={scheduleDayName(edit.weekday)}>
        <DayHoursForm weekday={edit.weekday} week={week} onSaved={close} />
      </Sheet>
    </Screen>
  );
}
