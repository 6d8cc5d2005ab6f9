import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components';
import { useNavigator } from '../../../hooks/navigation';
import { useSendAgain } from '../../../services/prescriptions';

export function EndedRequest({ id, status }: { id: string; status: 'expired' | 'cancelled' }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const sendAgain = useSendAgain();
  const title = t(`prescriptions.${status}`);
  const text = t('prescriptions.sendAgainText');

  return (
    <Screen title={t('prescriptions.quotes')} spoken={`${title}. ${text}`}>
      <EmptyState
        art="prescription"
        title={title}
        text={text}
        action={{
          icon: 'paper-plane',
          label: t('prescriptions.sendAgain'),
          busy: sendAgain.isPending,
          onPress: () =>
            sendAgain.mutate(
              { params: { id } },
              { onSuccess: (sent) => navigator.replace('Quotes', { requestId: sent.id }) },
            ),
        }}
      />
    </Screen>
  );
}
