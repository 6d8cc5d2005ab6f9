import type { Point } from './rules/geo';
import type { CallEventsFromApp, CallEventsFromServer } from './rules/calls';

/** What a `changed` event can name. The app reloads whatever it shows of that topic. */
export type Topic =
  | 'me'
  | 'notifications'
  | 'addresses'
  | 'requests'
  | 'orders'
  | 'deliveries'
  | 'catalogue'
  | 'pharmacy'
  | 'stock'
  | 'family'
  | 'records'
  | 'complaints'
  | 'slots'
  | 'consultations'
  | 'messages'
  | 'visits';

export interface CourierPosition extends Point {
  orderId: string;
  at: string;
}

export interface ServerEvents extends CallEventsFromServer {
  changed: (topics: Topic[]) => void;
  'courier:position': (position: CourierPosition) => void;
}

export type AppEvents = CallEventsFromApp;
