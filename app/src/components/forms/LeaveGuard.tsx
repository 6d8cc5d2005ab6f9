import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigator } from '../../hooks/navigation';
import { ConfirmSheet } from '../index';

/** Asks before a screen closes on something that was typed and not saved. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [exit, setExit] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setExit(data.action));

  return (
    <ConfirmSheet
      open={exit !== undefined}
      onClose={() => setExit(undefined)}
      title={t('account.leaveTitle')}
      text={t('account.leaveText')}
      confirm={{
        label: t('account.leave'),
        look: 'danger',
        icon: 'exit',
        onPress: () => exit && navigator.dispatch(exit),
      }}
    />
  );
}
