import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { choosePlace, ensurePlace, type Place } from '../../../context/place';
import { useNavigator } from '../../../hooks/navigation';
import { errorCodeOf } from '../../../services/api-error';
import { useSendHeld } from '../../../services/prescriptions';

/** A doctor's lines need no checking, so one tap sends them. */
export function AskQuotesButton({ prescriptionId }: { prescriptionId: string }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const sending = useSendHeld();
  const outOfReach = errorCodeOf(sending.error) === 'no_pharmacy_nearby';
  const placing = useMutation({ mutationFn: outOfReach ? choosePlace : ensurePlace });

  function sendFrom({ lat, lng }: Place): void {
    sending.mutate(
      { params: { kind: 'doctor', id: prescriptionId }, body: { lat, lng } },
      { onSuccess: ({ id }) => navigator.navigate('Quotes', { requestId: id }) },
    );
  }

  return (
    <Button
      icon={outOfReach ? 'location' : 'paper-plane'}
      label={t(outOfReach ? 'places.chooseDistrict' : 'consultations.askQuotes')}
      busy={placing.isPending || sending.isPending}
      onPress={() => placing.mutate(undefined, { onSuccess: (place) => place && sendFrom(place) })}
    />
  );
}
