import type { Thread } from '@furasira/contract/routes/messages';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmergencyBanner, Notice, PendingScreen, Screen } from '../../../components';
import { doctorName } from '../../../components/slots/doctor-name';
import { LockedNotice } from '../../../components/subscriptions/LockedNotice';
import { usePerk } from '../../../context/upgrade';
import { useNavigator, type ScreenProps } from '../../../hooks/navigation';
import { useMarkSeen } from '../../../hooks/useMarkSeen';
import { useAccount } from '../../../services/account';
import { useMarkThreadRead, useThread, useThreadWith } from '../../../services/messages';
import { Composer } from './Composer';
import { Conversation } from './Conversation';

function PatientDock({ thread }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const perk = thread.emergency ? 'emergencyChat' : 'messages';
  if (!usePerk(perk).has) return <LockedNotice perk={perk} />;
  if (!thread.emergency || thread.doctorOnCall) return <Composer thread={thread} />;
  return (
    <Notice text={t('messages.offCall')}>
      <Button
        compact
        look="outline"
        label={t('messages.otherDoctor')}
        onPress={() => navigator.popTo('Emergency')}
      />
    </Notice>
  );
}

export function ThreadScreen({ route: { params } }: ScreenProps<'Thread'>): ReactNode {
  const { t } = useTranslation();
  const isPatient = useAccount().role === 'patient';
  const opened = useThreadWith(params.doctorId);
  const id = params.threadId ?? opened.data?.id;
  const query = useThread(id);
  useMarkSeen(id);
  const thread = query.data;
  const focused = useIsFocused();
  const { mutate: markRead } = useMarkThreadRead();

  useEffect(() => {
    if (focused && thread?.unread) markRead({ params: { id: thread.id } });
  }, [focused, thread, markRead]);

  if (!thread) return <PendingScreen title={t('tabs.messages')} query={id ? query : opened} />;
  const parts = isPatient
    ? {
        title: doctorName(thread.name),
        spoken: t('messages.startText'),
        pinned: thread.emergency && <EmergencyBanner />,
        dock: <PatientDock thread={thread} />,
      }
    : {
        title: thread.name,
        pinned: thread.emergency && <Notice tone="bad" text={t('messages.emergency')} />,
        dock: <Composer thread={thread} />,
      };

  return (
    <Screen fill {...parts}>
      <Conversation threadId={thread.id} />
    </Screen>
  );
}
