import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../components';
import { doctorName } from '../../../components/slots/doctor-name';
import { useNavigator } from '../../../hooks/navigation';
import { useUnreadThreads } from '../../../services/messages';

export function UnreadMessages(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const threads = useUnreadThreads();
  const [first, second] = threads;
  if (!first) return null;
  return (
    <Card attention>
      <ListRow
        icon="chatbubble-ellipses"
        tone="waiting"
        title={threads.map(({ name }) => doctorName(name)).join(', ')}
        subtitle={t('messages.unread', { count: threads.reduce((sum, { unread }) => sum + unread, 0) })}
        onPress={() =>
          second ? navigator.navigate('Threads') : navigator.navigate('Thread', { threadId: first.id })
        }
      />
    </Card>
  );
}
