import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  Headline,
  PendingScreen,
  RowsCard,
  Screen,
  SectionLabel,
} from '../../components';
import { Exchange } from '../../components/complaints/Exchange';
import { isSendable, MessageField } from '../../components/complaints/MessageField';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import type { ScreenProps } from '../../hooks/navigation';
import { useDeskComplaint, useReply, useStartReview } from '../../services/complaints';
import { callPhone } from '../../utils/links';
import { BirthDateRow } from './BirthDateRow';

export function DeskComplaintScreen({ route, navigation }: ScreenProps<'DeskComplaint'>): ReactNode {
  const { complaintId: id } = route.params;
  const { t } = useTranslation();
  const complaint = useDeskComplaint(id);
  const { mutate: startReview } = useStartReview();
  const send = useReply();
  const [reply, setReply] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const [asking, setAsking] = useState(false);

  const unread = complaint.data?.status === 'received';
  useEffect(() => {
    if (unread) startReview({ params: { id } });
  }, [unread, startReview, id]);
  if (!complaint.data) return <PendingScreen title={t('complaints.one')} query={complaint} />;

  const { subject, status, authorPhone, people } = complaint.data;
  const open = status !== 'closed';

  function ask(): void {
    setSubmitted(true);
    setAsking(isSendable(reply));
  }

  return (
    <Screen
      title={t('complaints.one')}
      action={
        authorPhone
          ? { icon: 'call', label: t('common.call'), onPress: () => callPhone(authorPhone) }
          : undefined
      }
      pinned={<Headline overline={t(`complaints.status_${status}`)} title={subject} />}
      onRefresh={complaint.refetch}
      dock={open && <Button icon="send" label={t('complaints.replyAndClose')} onPress={ask} />}
    >
      <Exchange
        complaint={complaint.data}
        onOpenOrder={(orderId) => navigation.navigate('DeskOrder', { orderId })}
      />
      {open && (
        <>
          <MessageField
            label={t('complaints.yourReply')}
            value={reply}
            onChange={setReply}
            required={submitted}
          />
          <SectionLabel text={t('complaints.correctBirthDate')} />
          <RowsCard>
            {people.map((person) => (
              <BirthDateRow key={person.profileId} complaintId={id} person={person} />
            ))}
          </RowsCard>
        </>
      )}
      <ConfirmSheet
        open={asking && open}
        onClose={() => setAsking(false)}
        title={t('complaints.replyTitle')}
        text={t('complaints.replyText')}
        confirm={{
          label: t('common.send'),
          icon: 'send',
          busy: send.isPending,
          onPress: () => send.mutate({ params: { id }, body: { reply } }),
        }}
      />
      <LeaveGuard unsaved={open && reply.trim() !== ''} />
    </Screen>
  );
}
