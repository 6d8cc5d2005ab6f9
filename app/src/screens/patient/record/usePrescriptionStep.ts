import type { RecordItem } from '@furasira/contract/routes/records';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../components';
import { useNavigator } from '../../../hooks/navigation';

/** The way from a filed prescription to its medicines. Any other item has none. */
export function usePrescriptionStep(item: RecordItem | undefined): ButtonProps | undefined {
  const { t } = useTranslation();
  const navigator = useNavigator();
  if (item?.type !== 'prescription') return undefined;

  const { id, profileId, type, files, doctorPrescriptionId: prescriptionId } = item;
  const spoken = t('records.spokenAskQuotes');
  if (prescriptionId) {
    const onPress = (): void => navigator.navigate('DoctorPrescription', { prescriptionId });
    return { icon: 'qr-code', label: t('records.usePrescription'), spoken, onPress };
  }
  if (files.some(({ kind }) => kind === 'photo')) {
    const onPress = (): void => navigator.navigate('Capture', { recordItemId: id });
    return { icon: 'pricetags', label: t('records.askQuotes'), spoken, onPress };
  }
  // A pharmacist quotes on the paper, not on typed lines alone.
  const onPress = (): void => navigator.navigate('RecordEditor', { profileId, type, item });
  return { icon: 'camera', label: t('records.addPhoto'), spoken: t('records.spokenAddPhoto'), onPress };
}
