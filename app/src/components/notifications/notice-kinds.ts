import type { Role } from '@furasira/contract/rules/accounts';
import { NOTIFICATION_SUBJECTS, type NotificationKind } from '@furasira/contract/rules/notifications';
import type { IconName } from '..';
import type { PhoneNotice } from '../../device/notifier';
import type { Navigator } from '../../hooks/navigation';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';

const LOOKS: Record<NotificationKind, [IconName, Tone]> = {
  request_received: ['document-text', 'violet'],
  quote_received: ['pricetags', 'violet'],
  quote_reminder: ['alarm', 'waiting'],
  request_expired: ['hourglass', 'neutral'],
  payment_succeeded: ['checkmark-circle', 'good'],
  payment_failed: ['card', 'bad'],
  order_received: ['bag-add', 'good'],
  order_ready: ['bag-check', 'good'],
  order_on_the_way: ['bicycle', 'moving'],
  order_delivered: ['home', 'good'],
  order_cancelled: ['close-circle', 'bad'],
  nobody_home: ['home', 'waiting'],
  refund_settled: ['cash', 'good'],
  delivery_offered: ['bicycle', 'moving'],
  delivery_withdrawn: ['close-circle', 'bad'],
  consultation_booked: ['calendar', 'good'],
  consultation_started: ['videocam', 'moving'],
  consultation_cancelled: ['calendar', 'bad'],
  patient_waiting: ['hand-left', 'waiting'],
  prescription_issued: ['document-text', 'good'],
  prescription_revoked: ['document-text', 'bad'],
  message_received: ['chatbubble-ellipses', 'brand'],
  visit_requested: ['calendar', 'waiting'],
  visit_confirmed: ['calendar', 'good'],
  visit_cancelled: ['calendar', 'bad'],
  complaint_answered: ['chatbox-ellipses', 'brand'],
  guardianship_ending: ['people', 'orange'],
};

function isKnown(kind: string): kind is NotificationKind {
  return kind in NOTIFICATION_SUBJECTS;
}

export function describeNotice(kind: string): { title: string; icon: IconName; tone: Tone } {
  if (!isKnown(kind)) return { title: i18n.t('notifications.unknown'), icon: 'notifications', tone: 'brand' };
  const [icon, tone] = LOOKS[kind];
  return { title: i18n.t(`notifications.${kind}`), icon, tone };
}

export function openNotice(navigator: Navigator, role: Role, { kind, subjectId: id }: PhoneNotice): void {
  if (!isKnown(kind)) return;
  const staff = role !== 'patient';
  const openers = {
    request: () => navigator.navigate(staff ? 'QuoteEditor' : 'Quotes', { requestId: id }),
    order: () => navigator.navigate(staff ? 'PharmacyOrder' : 'Order', { orderId: id }),
    delivery: () => navigator.navigate('Tabs', { screen: 'Deliveries' }, { pop: true }),
    consultation: () =>
      navigator.navigate(staff ? 'DoctorConsultation' : 'Consultation', { consultationId: id }),
    doctorPrescription: () => navigator.navigate('DoctorPrescription', { prescriptionId: id }),
    thread: () => navigator.navigate('Thread', { threadId: id }),
    visit: () => navigator.navigate(staff ? 'ProviderVisit' : 'Visit', { visitId: id }),
    complaint: () => navigator.navigate('Complaint', { complaintId: id }),
    profile: () => navigator.navigate('Family'),
  } satisfies Record<string, () => void>;
  openers[NOTIFICATION_SUBJECTS[kind]]();
}
