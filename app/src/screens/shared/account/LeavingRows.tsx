import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowsCard } from '../../../components';
import { ConfirmRow } from '../../../components/forms/ConfirmRow';
import { signOut } from '../../../context/session';
import { useNavigator } from '../../../hooks/navigation';
import { useEndSessions } from '../../../services/account';

export function LeavingRows(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const endSessions = useEndSessions();
  return (
    <RowsCard>
      <ConfirmRow
        icon="log-out"
        tone="neutral"
        label={t('auth.signOut')}
        question={t('account.signOutTitle')}
        consequence={t('account.signOutText')}
        onConfirm={() => void signOut()}
      />
      <ConfirmRow
        icon="phone-portrait"
        tone="neutral"
        label={t('account.everywhere')}
        question={t('account.everywhereTitle')}
        consequence={t('account.everywhereText')}
        busy={endSessions.isPending}
        onConfirm={() =>
          endSessions.mutate({ body: { everywhere: true } }, { onSuccess: () => void signOut() })
        }
      />
      <ListRow
        icon="trash"
        tone="bad"
        title={t('account.delete')}
        onPress={() => navigator.navigate('DeleteAccount')}
      />
    </RowsCard>
  );
}
