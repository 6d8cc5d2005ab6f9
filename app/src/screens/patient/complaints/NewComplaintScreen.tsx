import { LIMITS } from '@furasira/contract/rules/limits';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Chip, Field, Row, Screen } from '../../../components';
import { isSendable, MessageField } from '../../../components/complaints/MessageField';
import { LeaveGuard } from '../../../components/forms/LeaveGuard';
import type { ScreenProps } from '../../../hooks/navigation';
import { useFileComplaint } from '../../../services/complaints';
import { OrderPicker } from './OrderPicker';

const USUAL_SUBJECTS = [
  { label: 'complaints.aboutDelivery', icon: 'bicycle' },
  { label: 'complaints.aboutPayment', icon: 'wallet' },
  { label: 'complaints.aboutMedicine', icon: 'medkit' },
  { label: 'auth.birthDate', icon: 'calendar' },
] as const;

export function NewComplaintScreen({ route, navigation }: ScreenProps<'NewComplaint'>): ReactNode {
  const { t } = useTranslation();
  const [subject, setSubject] = useState('');
  const [text, setText] = useState('');
  const [orderId, setOrderId] = useState(route.params?.orderId);
  const [submitted, setSubmitted] = useState(false);
  const file = useFileComplaint();
  const complaintId = file.data?.id;

  useEffect(() => {
    if (complaintId) navigation.replace('Complaint', { complaintId });
  }, [complaintId, navigation]);

  function send(): void {
    setSubmitted(true);
    if (subject.trim() && isSendable(text)) file.mutate({ body: { subject, text, orderId } });
  }

  return (
    <Screen
      title={t('complaints.one')}
      spoken={t('complaints.spokenNew')}
      dock={<Button icon="send" label={t('common.send')} busy={file.isPending} onPress={send} />}
    >
      <Card>
        <Field
          label={t('complaints.subject')}
          maxLength={LIMITS.nameLength}
          value={subject}
          onChangeText={setSubject}
          error={submitted && !subject.trim() && t('complaints.subjectMissing')}
        />
        <Row wrap gap="sm">
          {USUAL_SUBJECTS.map(({ label, icon }) => (
            <Chip
              key={label}
              icon={icon}
              label={t(label)}
              selected={subject === t(label)}
              onPress={() => setSubject(t(label))}
            />
          ))}
        </Row>
        <MessageField label={t('complaints.text')} value={text} onChange={setText} required={submitted} />
      </Card>
      <OrderPicker orderId={orderId} onChange={setOrderId} />
      <LeaveGuard unsaved={text.trim() !== '' && !complaintId} />
    </Screen>
  );
}
