import type { Thread } from '@furasira/contract/routes/messages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Detail, List, ListRow, Pill, Row, Screen } from '../../../components';
import { doctorName } from '../../../components/slots/doctor-name';
import { LockedNotice } from '../../../components/subscriptions/LockedNotice';
import { useNavigator } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { formatAgo } from '../../../i18n/format';
import { useAccount } from '../../../services/account';
import { useThreads } from '../../../services/messages';

function ThreadCard({
  thread: { id, name, emergency, unread, lastSentAt, preview },
  title,
}: {
  thread: Thread;
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const now = useNow();
  return (
    <Card attention={unread > 0}>
      <ListRow
        leading={<Avatar name={name} />}
        title={title}
        subtitle={formatAgo(lastSentAt ?? now, now)}
        onPress={() => navigator.navigate('Thread', { threadId: id })}
      />
      <Detail variant="body" numberOfLines={2}>
        {preview}
      </Detail>
      {(emergency || unread > 0) && (
        <Row wrap gap="sm">
          {emergency && <Pill tone="bad" icon="medkit" label={t('messages.emergency')} />}
          {unread > 0 && (
            <Pill tone="waiting" icon="mail-unread" label={t('messages.unread', { count: unread })} />
          )}
        </Row>
      )}
    </Card>
  );
}

export function ThreadsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isPatient = useAccount().role === 'patient';
  const threads = useThreads();

  return (
    <Screen fill title={t('tabs.messages')} spoken={isPatient ? t('messages.spokenList') : undefined}>
      <List
        query={threads}
        items={threads.data}
        header={isPatient ? <LockedNotice perk="messages" /> : undefined}
        renderItem={(thread) => (
          <ThreadCard thread={thread} title={isPatient ? doctorName(thread.name) : thread.name} />
        )}
        empty={{
          art: 'chat',
          title: t('messages.none'),
          text: t(isPatient ? 'messages.writeFromProfile' : 'messages.patientsWriteHere'),
          action: isPatient
            ? {
                icon: 'medkit',
                label: t('messages.findDoctor'),
                onPress: () => navigator.navigate('Doctors'),
              }
            : undefined,
        }}
      />
    </Screen>
  );
}
