import { account, accountErrorMessages } from './account';
import { auth, authErrorMessages } from './auth';
import { cart, cartErrorMessages } from './cart';
import { catalogue, catalogueErrorMessages } from './catalogue';
import { common, commonErrorMessages } from './common';
import { complaints, complaintsErrorMessages } from './complaints';
import { consultations, consultationsErrorMessages } from './consultations';
import { deliveries, deliveriesErrorMessages } from './deliveries';
import { family, familyErrorMessages } from './family';
import { home } from './home';
import { messages, messagesErrorMessages } from './messages';
import { notifications } from './notifications';
import { orders, ordersErrorMessages } from './orders';
import { pharmacies, pharmaciesErrorMessages } from './pharmacies';
import { places, placesErrorMessages } from './places';
import { prescriptions, prescriptionsErrorMessages } from './prescriptions';
import { records, recordsErrorMessages } from './records';
import { slots, slotsErrorMessages } from './slots';
import { subscriptions, subscriptionsErrorMessages } from './subscriptions';
import { tabs } from './tabs';
import { tracking } from './tracking';
import { wellness, wellnessErrorMessages } from './wellness';

export const messagesByArea = {
  account,
  auth,
  cart,
  catalogue,
  common,
  complaints,
  consultations,
  deliveries,
  family,
  home,
  messages,
  notifications,
  orders,
  pharmacies,
  places,
  prescriptions,
  records,
  slots,
  subscriptions,
  tabs,
  tracking,
  wellness,
  errors: {
    ...accountErrorMessages,
    ...authErrorMessages,
    ...cartErrorMessages,
    ...catalogueErrorMessages,
    ...commonErrorMessages,
    ...complaintsErrorMessages,
    ...consultationsErrorMessages,
    ...deliveriesErrorMessages,
    ...familyErrorMessages,
    ...messagesErrorMessages,
    ...ordersErrorMessages,
    ...pharmaciesErrorMessages,
    ...placesErrorMessages,
    ...prescriptionsErrorMessages,
    ...recordsErrorMessages,
    ...slotsErrorMessages,
    ...subscriptionsErrorMessages,
    ...wellnessErrorMessages,
  },
};
