import { LIMITS } from '@furasira/contract/rules/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components';
import { PatientPicker } from '../../../components/family/PatientPicker';
import { BookingSheet, type SlotRequest } from '../../../components/slots/BookingSheet';
import { useActivePatient } from '../../../context/active-patient';
import { usePictureMode } from '../../../context/preferences';
import { useNavigator } from '../../../hooks/navigation';
import { useBookConsultation } from '../../../services/consultations';

export function ConsultationBooking({
  request,
  onClose,
}: {
  request: SlotRequest | undefined;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const pictureMode = usePictureMode();
  const { profileId } = useActivePatient();
  const [reason, setReason] = useState('');
  const booking = useBookConsultation();

  function openBooked({ id }: { id: string }): void {
    setReason('');
    onClose();
    navigator.navigate('Consultation', { consultationId: id });
  }

  return (
    <BookingSheet
      request={request}
      onClose={onClose}
      booking={booking}
      onBook={({ id }) =>
        booking.mutate({ body: { slotId: id, profileId, reason } }, { onSuccess: openBooked })
      }
    >
      <PatientPicker />
      {!pictureMode && (
        <Field
          label={t('consultations.reasonField')}
          placeholder={t('consultations.reasonExample')}
          hint={t('consultations.reasonHint')}
          error={reason.length > LIMITS.textLength && t('errors.over_limit', { limit: LIMITS.textLength })}
          value={reason}
          onChangeText={setReason}
        />
      )}
    </BookingSheet>
  );
}
