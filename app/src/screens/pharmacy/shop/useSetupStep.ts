import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../components';
import { useNavigator } from '../../../hooks/navigation';
import { useOwnPharmacy } from '../../../services/pharmacies';

/** What a new pharmacy must do next for patients to find it, if anything. */
export function useSetupStep(): { text: string; action: ButtonProps } | undefined {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const pharmacy = useOwnPharmacy().data;

  if (pharmacy?.hours.length === 0) {
    return {
      text: t('pharmacies.noHours'),
      action: {
        icon: 'time',
        label: t('pharmacies.giveHours'),
        onPress: () => navigator.navigate('OpeningHours'),
      },
    };
  }
  if (pharmacy && pharmacy.available + pharmacy.unavailable === 0) {
    return {
      text: t('pharmacies.noStockText'),
      action: { icon: 'cube', label: t('pharmacies.fillStock'), onPress: () => navigator.navigate('Stock') },
    };
  }
  return undefined;
}
