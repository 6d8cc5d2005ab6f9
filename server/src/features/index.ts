import type { Feature } from '../platform/feature';
import { auth } from './auth/index';
import { cart } from './cart/index';
import { catalogue } from './catalogue/index';
import { complaints } from './complaints/index';
import { consultations } from './consultations/index';
import { deliveries } from './deliveries/index';
import { dispensing } from './dispensing/index';
import { downloads } from './downloads/index';
import { family } from './family/index';
import { me } from './me/index';
import { media } from './media/index';
import { messages } from './messages/index';
import { notifications } from './notifications/index';
import { orders } from './orders/index';
import { payments } from './payments/index';
import { pharmacies } from './pharmacies/index';
import { places } from './places/index';
import { prescriptions } from './prescriptions/index';
import { records } from './records/index';
import { slots } from './slots/index';
import { subscriptions } from './subscriptions/index';
import { system } from './system/index';
import { tracking } from './tracking/index';
import { wellness } from './wellness/index';

export const features: Feature[] = [
  auth,
  cart,
  catalogue,
  complaints,
  consultations,
  deliveries,
  dispensing,
  downloads,
  family,
  me,
  media,
  messages,
  notifications,
  orders,
  payments,
  pharmacies,
  places,
  prescriptions,
  records,
  slots,
  subscriptions,
  system,
  tracking,
  wellness,
];
