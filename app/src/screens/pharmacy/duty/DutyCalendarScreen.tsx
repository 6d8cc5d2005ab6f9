import { shiftAt } from '@furasira/contract/rules/duty';
import { DAY, shift } from '@furasira/contract/rules/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Detail,
  IconButton,
  ListRow,
  Pending,
  Pill,
  Row,
  RowsCard,
  Screen,
  SectionLabel,
  Sheet,
  Text,
} from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { formatDate, formatDay, monthName } from '../../../i18n/format';
import { useDuty } from '../../../services/pharmacies';
import { colors } from '../../../theme';
import { firstMonday, monthStart, SHIFT_ICONS, weeksOf } from './calendar';
import { MonthGrid } from './MonthGrid';
import { WeekEditor } from './WeekEditor';

export function DutyCalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const today = shiftAt(now).day;
  const [monthsAhead, setMonthsAhead] = useState(0);
  const [edit, setEdit] = useState({ open: false, week: 0 });
  const month = monthStart(new Date(today), monthsAhead);
  const duty = useDuty(firstMonday(month));
  const weeks = duty.data ? weeksOf(month, duty.data) : [];
  const holidays = weeks.flat().filter(({ holiday }) => holiday);
  const titleOf = (week: number): string =>
    t('pharmacies.weekOf', { date: formatDate(shift(firstMonday(month), week * 7 * DAY)) });

  return (
    <Screen
      title={t('pharmacies.duty')}
      onRefresh={duty.refetch}
      pinned={
        <Row>
          <IconButton
            look="glass"
            icon="arrow-back"
            label={t('pharmacies.previousMonth')}
            onPress={() => setMonthsAhead(monthsAhead - 1)}
          />
          <Text variant="heading" color={colors.white} centered grow style={styles.month}>
            {monthName(month)} {month.getUTCFullYear()}
          </Text>
          <IconButton
            look="glass"
            icon="arrow-forward"
            label={t('pharmacies.nextMonth')}
            onPress={() => setMonthsAhead(monthsAhead + 1)}
          />
        </Row>
      }
    >
      {duty.data ? (
        <>
          <Detail centered>{t('pharmacies.tapWeek')}</Detail>
          <MonthGrid
            weeks={weeks}
            month={month}
            today={today}
            titleOf={titleOf}
            onPress={(week) => setEdit({ open: true, week })}
          />
          <Row gap="sm" justify="center" wrap>
            <Pill tone="violet" icon={SHIFT_ICONS.day} label={t('pharmacies.dayHours')} />
            <Pill tone="violet" icon={SHIFT_ICONS.night} label={t('pharmacies.nightHours')} />
          </Row>
        </>
      ) : (
        <Pending query={duty} />
      )}
      {holidays.length > 0 && (
        <>
          <SectionLabel text={t('pharmacies.holidays')} />
          <RowsCard>
            {holidays.map(({ day, holiday }) => (
              <ListRow key={day} icon="flag" tone="waiting" title={formatDay(day, now)} subtitle={holiday} />
            ))}
          </RowsCard>
        </>
      )}
      <Sheet open={edit.open} onClose={() => setEdit({ ...edit, open: false })} title={titleOf(edit.week)}>
        <WeekEditor days={weeks[edit.week] ?? []} now={now} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ month: { textTransform: 'capitalize' } });
