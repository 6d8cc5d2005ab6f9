import type { TrackingRow } from '@furasira/contract/routes/tracking';
import { OPEN_CONSULTATION_STATUSES } from '@furasira/contract/rules/consultations';
import { OPEN_VISIT_STATUSES } from '@furasira/contract/rules/visits';
import type { ArtProps } from '../../../components/art/Art';
import { doctorName } from '../../../components/slots/doctor-name';
import type { Navigator } from '../../../hooks/navigation';
import { i18n } from '../../../i18n';
import { formatAgo, formatDayAndTime, formatFrancs } from '../../../i18n/format';

const ORDER_STAGES = {
  awaiting_payment: { title: 'toPay', reached: 2 },
  paid: { title: 'paid', reached: 3 },
  preparing: { title: 'preparing', reached: 3 },
  ready: { title: 'ready', reached: 4 },
  out_for_delivery: { title: 'onTheWay', reached: 4 },
} as const;
const MEDICINE_STEPS = 5;

interface Description {
  picture: ArtProps['picture'];
  title: string;
  practitioner?: string;
  action: string;
  steps: number;
  reached: number;
}

function appointment(
  statuses: readonly string[],
  status: string,
): Pick<Description, 'action' | 'steps' | 'reached'> {
  return {
    action: i18n.t('tracking.open'),
    steps: statuses.length + 1,
    reached: statuses.indexOf(status) + 1,
  };
}

export function describeRow({ kind, status, quoteCount, practitionerName }: TrackingRow): Description {
  const { t } = i18n;
  const practitioner = practitionerName ?? '';
  switch (kind) {
    case 'quotes':
      return quoteCount
        ? {
            picture: 'prescription',
            title: t('tracking.quotes', { count: quoteCount }),
            action: t('tracking.compare'),
            steps: MEDICINE_STEPS,
            reached: 2,
          }
        : {
            picture: 'prescription',
            title: t('tracking.sent'),
            action: t('tracking.open'),
            steps: MEDICINE_STEPS,
            reached: 1,
          };
    case 'delivery':
    case 'pickup': {
      const { title, reached } = new Map(Object.entries(ORDER_STAGES)).get(status) ?? ORDER_STAGES.paid;
      const action = t(title === 'toPay' ? 'tracking.pay' : 'tracking.follow');
      return {
        picture: kind === 'pickup' ? 'medicines' : 'tracking',
        title: t(`tracking.${title}`),
        action,
        steps: MEDICINE_STEPS,
        reached,
      };
    }
    case 'video':
    case 'in_person':
      return {
        picture: 'doctor',
        title: t(`tracking.${kind}`),
        practitioner: doctorName(practitioner),
        ...appointment(OPEN_CONSULTATION_STATUSES, status),
      };
    case 'home_care':
    case 'wellness':
      return {
        picture: 'wellness',
        title: t(`tracking.${kind}`),
        practitioner,
        ...appointment(OPEN_VISIT_STATUSES, status),
      };
  }
}

/** The one figure that matters: an order's total, an appointment's time, a request's age. */
export function factOf({ kind, totalXof, at }: TrackingRow, now: Date): string {
  if (totalXof !== null) return formatFrancs(totalXof);
  return kind === 'quotes' ? formatAgo(at, now) : formatDayAndTime(at, now);
}

export function openRow(navigator: Navigator, { kind, id }: TrackingRow): void {
  if (kind === 'quotes') navigator.navigate('Quotes', { requestId: id });
  else if (kind === 'delivery' || kind === 'pickup') navigator.navigate('Order', { orderId: id });
  else if (kind === 'video' || kind === 'in_person')
    navigator.navigate('Consultation', { consultationId: id });
  else navigator.navigate('Visit', { visitId: id });
}
