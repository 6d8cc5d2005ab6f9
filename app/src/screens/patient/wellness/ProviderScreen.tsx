import type { Address } from '@furasira/contract/routes/places';
import { LIMITS } from '@furasira/contract/rules/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  Field,
  Hero,
  PendingScreen,
  Screen,
  SectionLabel,
  Segmented,
} from '../../../components';
import { PatientPicker } from '../../../components/family/PatientPicker';
import { AddressPicker } from '../../../components/places/AddressPicker';
import { BookingSheet, type SlotRequest } from '../../../components/slots/BookingSheet';
import { SlotPicker } from '../../../components/slots/SlotPicker';
import { useActivePatient } from '../../../context/active-patient';
import type { ScreenProps } from '../../../hooks/navigation';
import { useAddresses } from '../../../services/places';
import { useProvider, useRequestVisit } from '../../../services/wellness';
import { showToast } from '../../../utils/toast';

export function ProviderScreen({ route, navigation }: ScreenProps<'Provider'>): ReactNode {
  const { t } = useTranslation();
  const provider = useProvider(route.params.providerId);
  const { profileId } = useActivePatient();
  const booking = useRequestVisit();
  const lastAddress = useAddresses().data?.[0];
  const [where, setWhere] = useState<'onSite' | 'atHome'>('onSite');
  const [chosenAddress, setAddress] = useState<Address>();
  const [request, setRequest] = useState<SlotRequest>();
  const [note, setNote] = useState('');

  if (!provider.data) return <PendingScreen title={t('home.wellness')} query={provider} />;
  const { id, name, specialty, place, homeVisits } = provider.data;
  const address = where === 'atHome' ? (chosenAddress ?? lastAddress) : undefined;

  function propose(picked?: Pick<SlotRequest, 'pickedId' | 'from'>): void {
    if (where === 'atHome' && !address) showToast(t('wellness.addressFirst'), 'bad');
    else setRequest({ practitionerId: id, mode: 'wellness', ...picked });
  }

  return (
    <Screen
      title={t('home.wellness')}
      spoken={t('wellness.spokenProvider', { name })}
      dock={<Button icon="time" label={t('wellness.soonest')} onPress={propose} />}
    >
      <Hero
        leading={<Avatar name={name} size={56} />}
        overline={t(`slots.${specialty}`)}
        title={name}
        subtitle={place}
      />
      {homeVisits && (
        <Card>
          <Segmented
            label={t('wellness.where')}
            value={where}
            onChange={setWhere}
            options={[
              { value: 'onSite', label: t('wellness.onSite'), icon: 'business' },
              { value: 'atHome', label: t('wellness.atHome'), icon: 'home' },
            ]}
          />
          {where === 'atHome' && <AddressPicker value={address} onChange={setAddress} />}
        </Card>
      )}
      <SectionLabel text={t('wellness.chooseTime')} />
      <SlotPicker
        practitionerId={id}
        mode="wellness"
        selectedId={request?.pickedId}
        onPick={(slot) => propose({ pickedId: slot.id, from: slot.startsAt })}
      />
      <BookingSheet
        request={request}
        onClose={() => setRequest(undefined)}
        booking={booking}
        onBook={(slot) =>
          booking.mutate(
            { body: { slotId: slot.id, profileId, address, note } },
            {
              onSuccess(visit) {
                setRequest(undefined);
                navigation.replace('Visit', { visitId: visit.id });
              },
            },
          )
        }
      >
        <PatientPicker />
        <Field label={t('wellness.note')} value={note} onChangeText={setNote} maxLength={LIMITS.textLength} />
      </BookingSheet>
    </Screen>
  );
}
