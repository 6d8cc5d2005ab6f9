import type { Thread } from '@furasira/contract/routes/messages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../components';
import { usePerk } from '../../../context/upgrade';
import { useNavigator } from '../../../hooks/navigation';

export function MessageDoctor({
  doctorId,
  unread,
}: {
  doctorId: string;
  unread: Thread | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { has, unlock } = usePerk('messages');
  return (
    <Card attention={unread !== undefined}>
      {unread ? (
        <ListRow
          icon="chatbubble-ellipses"
          tone="waiting"
          title={t('tabs.messages')}
          subtitle={t('messages.unread', { count: unread.unread })}
          onPress={() => navigator.navigate('Thread', { threadId: unread.id })}
        />
      ) : (
        <ListRow
          icon={has ? 'chatbubbles' : 'lock-closed'}
          title={t('consultations.message')}
          subtitle={has ? undefined : t('consultations.messageLocked')}
          onPress={() => unlock(() => navigator.navigate('Thread', { doctorId }))}
        />
      )}
    </Card>
  );
}
