import type { TrackingRow } from '@furasira/contract/routes/tracking';
import { waitingRoomOpensAt } from '@furasira/contract/rules/consultations';

export type OpenItem = Omit<TrackingRow, 'awaitedParty' | 'at'> & { at: Date };

export function awaitedParty(
  { kind, status, at, quoteCount }: OpenItem,
  now: Date,
): TrackingRow['awaitedParty'] {
  switch (kind) {
    case 'quotes':
      return quoteCount ? 'patient' : 'pharmacy';
    case 'delivery':
    case 'pickup':
      if (status === 'paid' || status === 'preparing') return 'pharmacy';
      return status === 'awaiting_payment' || kind === 'pickup' ? 'patient' : 'courier';
    case 'video':
    case 'in_person':
      return status === 'live' || (status === 'booked' && now >= waitingRoomOpensAt(at))
        ? 'patient'
        : 'doctor';
    case 'wellness':
      return status === 'confirmed' ? 'patient' : 'provider';
    case 'home_care':
      return 'provider';
  }
}
