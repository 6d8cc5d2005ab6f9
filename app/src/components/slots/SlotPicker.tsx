import type { Slot } from '@furasira/contract/routes/slots';
import type { SlotMode } from '@furasira/contract/rules/slots';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../i18n/format';
import { useFreeSlots } from '../../services/slots';
import { colors, radii, space } from '../../theme';
import { Column, DayStrip, Icon, Notice, Pending, Row, Text, Touchable } from '../index';
import { DAY_PART_ICONS, dayPartOf } from './slot-icons';

interface Choosing {
  selectedId?: string | undefined;
  onPick: (slot: Slot) => void;
}

function Times({ slots, selectedId, onPick }: Choosing & { slots: Slot[] }): ReactNode {
  const { t } = useTranslation();
  return [...new Set(slots.map(dayPartOf))].map((part) => (
    <Column key={part} gap="sm">
      <Row gap="sm">
        <Icon name={DAY_PART_ICONS[part]} size={18} color={colors.faint} />
        <Text variant="label" color={colors.quiet}>
          {t(`slots.${part}`)}
        </Text>
      </Row>
      <Row wrap gap="none" style={styles.grid}>
        {slots
          .filter((slot) => dayPartOf(slot) === part)
          .map((slot) => (
            <View key={slot.id} style={styles.cell}>
              <Touchable
                label={formatTime(slot.startsAt)}
                onPress={() => onPick(slot)}
                style={[styles.time, slot.id === selectedId && styles.selected]}
              >
                <Text
                  variant="strong"
                  centered
                  color={slot.id === selectedId ? colors.white : colors.deepBlue}
                >
                  {formatTime(slot.startsAt)}
                </Text>
              </Touchable>
            </View>
          ))}
      </Row>
    </Column>
  ));
}

/** A doctor's or a provider's free slots, a day at a time. */
export function SlotPicker({
  practitionerId,
  mode,
  ...choosing
}: Choosing & { practitionerId: string; mode: SlotMode }): ReactNode {
  const { t } = useTranslation();
  const [chosenDay, setChosenDay] = useState<string>();
  const free = useFreeSlots(practitionerId, mode, chosenDay);
  if (!free.data) return <Pending query={free} />;

  const { days, items } = free.data;
  if (days.length === 0) return <Notice tone="neutral" icon="calendar" text={t('slots.noneFree')} />;
  return (
    <Column>
      <DayStrip
        days={days}
        value={days.find((day) => day === chosenDay) ?? days[0]}
        onChange={setChosenDay}
      />
      {free.isPlaceholderData ? <Pending query={free} /> : <Times slots={items} {...choosing} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space.xs },
  cell: { minWidth: '25%', padding: space.xs },
  time: {
    paddingHorizontal: space.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.softAqua,
    backgroundColor: colors.tint,
  },
  selected: { borderColor: colors.blue, backgroundColor: colors.blue },
});
