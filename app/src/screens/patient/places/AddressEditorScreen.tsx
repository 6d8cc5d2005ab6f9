import type { SavedAddress } from '@furasira/contract/routes/places';
import type { Point } from '@furasira/contract/rules/geo';
import { LANDMARK_LENGTH } from '@furasira/contract/rules/places';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Field, FieldError, Screen } from '../../../components';
import { ConfirmButton } from '../../../components/forms/ConfirmButton';
import { ensurePlace, justSavedAddress } from '../../../context/place';
import { usePictureMode } from '../../../context/preferences';
import type { ScreenProps } from '../../../hooks/navigation';
import { useShortScreen } from '../../../hooks/useShortScreen';
import { formatPhone } from '../../../i18n/format';
import { useAccount } from '../../../services/account';
import { errorCodeOf, errorMessage } from '../../../services/api-error';
import { useAddAddress, useDeleteAddress, useReplaceAddress } from '../../../services/places';
import { PinCard } from './PinCard';

export function AddressEditorScreen({ route, navigation }: ScreenProps<'AddressEditor'>): ReactNode {
  const { address } = route.params;
  const { t } = useTranslation();
  const short = useShortScreen();
  const account = useAccount();
  const [pin, setPin] = useState<Point | undefined>(address);
  const pictureMode = usePictureMode();
  // Someone who cannot write a landmark guides the courier by phone.
  const [landmark, setLandmark] = useState(
    address?.landmark ?? (pictureMode ? t('places.callOnArrival') : ''),
  );
  const [phone, setPhone] = useState(formatPhone(address?.phone ?? account.phone ?? ''));
  const [submitted, setSubmitted] = useState(false);
  const add = useAddAddress();
  const replace = useReplaceAddress();
  const remove = useDeleteAddress();

  useEffect(() => {
    if (!address) void ensurePlace().then((place) => setPin((dropped) => dropped ?? place));
  }, [address]);

  const { error, isPending } = address ? replace : add;
  const phoneRefused = errorCodeOf(error) === 'phone_invalid';
  const landmarkFault = landmark.trim()
    ? landmark.trim().length > LANDMARK_LENGTH && t('errors.over_limit', { limit: LANDMARK_LENGTH })
    : t('places.landmarkMissing');

  /** Shown by the button, since a small phone may have the field itself out of sight. */
  function whyNotSaved(): string | null {
    if (!pin) return t('places.districtMissing');
    if (!short && (landmarkFault || phoneRefused)) return null;
    return landmarkFault || (error && errorMessage(error));
  }

  function onSuccess(saved: SavedAddress): void {
    justSavedAddress.setState(saved, true);
    navigation.goBack();
  }

  function save(): void {
    setSubmitted(true);
    if (!pin || landmarkFault) return;
    const body = { lat: pin.lat, lng: pin.lng, landmark, phone };
    if (address) replace.mutate({ params: { id: address.id }, body }, { onSuccess });
    else add.mutate({ body }, { onSuccess });
  }

  return (
    <Screen
      title={t('places.address')}
      spoken={t(
        pictureMode && !address && account.phone ? 'places.spokenEditorPictures' : 'places.spokenEditor',
      )}
      dock={
        <>
          <FieldError error={submitted && whyNotSaved()} />
          <Button icon="checkmark-circle" label={t('common.save')} busy={isPending} onPress={save} />
        </>
      }
    >
      <PinCard pin={pin} onChange={setPin} />
      <Card>
        <Field
          label={t('places.landmark')}
          icon="flag-outline"
          hint={t('places.landmarkHint')}
          value={landmark}
          onChangeText={setLandmark}
          error={submitted && landmarkFault}
        />
        <Field
          label={t('places.phone')}
          icon="call-outline"
          inputMode="tel"
          autoComplete="tel"
          value={phone}
          onChangeText={setPhone}
          error={phoneRefused && errorMessage(error)}
        />
      </Card>
      {address && (
        <ConfirmButton
          look="dangerSoft"
          icon="trash"
          label={t('common.delete')}
          question={t('places.deleteQuestion')}
          consequence={t('places.deleteText')}
          yes={{ label: t('common.delete') }}
          busy={remove.isPending}
          onConfirm={() =>
            remove.mutate({ params: { id: address.id } }, { onSuccess: () => navigation.goBack() })
          }
        />
      )}
    </Screen>
  );
}
