import type { ProposedSlot } from '@furasira/contract/routes/slots';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatDay, formatDayAndTime, formatTime } from '../../i18n/format';
import { errorCodeOf, errorMessage, isUnanswered } from '../../services/api-error';
import { useEarliestSlot, type WantedSlot } from '../../services/slots';
import { colors } from '../../theme';
import { Avatar, Button, Hero, Icon, ListRow, Notice, Pending, Sheet, Text } from '../index';
import { doctorName } from './doctor-name';
import { DAY_PART_ICONS, dayPartOf, MODE_ICONS } from './slot-icons';

/** The earliest slot that fits is proposed. For a slot that was picked, give its id, and its time as `from`. */
export type SlotRequest = WantedSlot & { pickedId?: string };

interface Props {
  /** The sheet is open while there is one. Keep it in state: a new object is a new request. */
  request: SlotRequest | undefined;
  onClose: () => void;
  /** The mutation behind `onBook`. It shows no toast, and reloads the `slots` topic. */
  booking: { isPending: boolean; error: Error | null; reset: () => void };
  onBook: (slot: ProposedSlot) => void;
  /** The booking's own fields. */
  children?: ReactNode;
}

function nameOf({ mode, practitioner }: ProposedSlot): string {
  return mode === 'wellness' ? practitioner.name : doctorName(practitioner.name);
}

function Proposal({ slot }: { slot: ProposedSlot }): ReactNode {
  const { t } = useTranslation();
  const { name, specialty, place } = slot.practitioner;
  return (
    <>
      <Hero
        leading={<Icon name={DAY_PART_ICONS[dayPartOf(slot)]} size={32} color={colors.amber} />}
        overline={t(`slots.${slot.mode}`)}
        title={formatDay(slot.startsAt, useNow())}
        trailing={
          <Text variant="display" color={colors.white}>
            {formatTime(slot.startsAt)}
          </Text>
        }
      />
      <ListRow
        leading={<Avatar name={name} />}
        title={nameOf(slot)}
        subtitle={slot.mode === 'video' ? t(`slots.${specialty}`) : place}
        trailing={<Icon name={MODE_ICONS[slot.mode]} size={28} color={colors.blue} />}
      />
    </>
  );
}

/** Proposes a slot and books it. If someone else takes it first, says so and proposes the next. */
export function BookingSheet({ request, onClose, booking, onBook, children }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  // The request outlives its closing, so that the sheet keeps its content as it slides away.
  const [shown, setShown] = useState<{ request?: SlotRequest; firstId?: string | undefined }>({});
  const { pickedId, ...wanted } = shown.request ?? {};
  const earliest = useEarliestSlot(shown.request && wanted);
  const [attempted, setAttempted] = useState<ProposedSlot>();
  // A booking with no answer may have gone through, so the retry must be for the same slot.
  const slot = booking.isPending || isUnanswered(booking.error) ? attempted : earliest.data?.slot;

  if (request && request !== shown.request) setShown({ request });
  else if (slot && !shown.firstId && !earliest.isFetching) setShown({ ...shown, firstId: slot.id });

  const expectedId = pickedId ?? shown.firstId;
  const lostRace = errorCodeOf(booking.error) === 'slot_taken';
  const replaced = request && expectedId && slot !== undefined && slot?.id !== expectedId;
  const warning =
    lostRace || replaced ? `${t('errors.slot_taken')} ${slot ? t('slots.hereIsNext') : ''}` : '';
  const failure = booking.error && !lostRace ? errorMessage(booking.error) : undefined;
  const offer = slot
    ? t('slots.proposalSpoken', {
        name: nameOf(slot),
        when: formatDayAndTime(slot.startsAt, now),
        mode: t(`slots.${slot.mode}`),
      })
    : t('slots.noneFree');

  return (
    <Sheet
      open={request !== undefined}
      onClose={() => {
        booking.reset();
        onClose();
      }}
      title={t(pickedId ? 'slots.yourAppointment' : 'slots.earliest')}
      spoken={failure ?? (earliest.data && `${warning} ${offer}`.trim())}
    >
      {warning ? <Notice text={warning} /> : null}
      {slot === undefined && <Pending query={earliest} />}
      {slot === null && <Notice tone="neutral" icon="calendar" text={offer} />}
      {slot && (
        <>
          <Proposal slot={slot} />
          {children}
          {failure ? <Notice tone="bad" text={failure} /> : null}
          <Button
            icon="checkmark-circle"
            label={t('slots.book', { time: formatTime(slot.startsAt) })}
            busy={booking.isPending || (lostRace && earliest.isFetching)}
            onPress={() => {
              setAttempted(slot);
              onBook(slot);
            }}
          />
        </>
      )}
    </Sheet>
  );
}
