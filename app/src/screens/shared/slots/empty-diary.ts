import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '../../../components';
import { useNavigator } from '../../../hooks/navigation';
import { useOwnDays } from '../../../services/slots';

interface SlotsInvitation extends EmptyStateProps {
  action: { icon: 'add'; label: string; onPress: () => void };
}

/** Asks a practitioner to publish slots. */
export function useSlotsInvitation(): SlotsInvitation {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return {
    art: 'calendar',
    title: t('slots.noneTitle'),
    text: t('slots.noneText'),
    action: {
      icon: 'add',
      label: t('slots.publishTitle'),
      onPress: () => navigator.navigate('PublishSlots'),
    },
  };
}

/** What an empty diary shows. With no slot to book, that is the reason. */
export function useEmptyDiary(title: string, text: string): EmptyStateProps {
  const invitation = useSlotsInvitation();
  return useOwnDays().data?.days.length === 0 ? invitation : { art: 'calendar', title, text };
}
