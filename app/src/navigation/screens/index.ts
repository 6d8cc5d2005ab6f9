import type { ScreenTable } from '../screen-table';
import { accountScreens } from './account';
import { authScreens } from './auth';
import { cartScreens } from './cart';
import { catalogueScreens } from './catalogue';
import { complaintsScreens } from './complaints';
import { consultationsScreens } from './consultations';
import { deliveriesScreens } from './deliveries';
import { familyScreens } from './family';
import { homeScreens } from './home';
import { messagesScreens } from './messages';
import { ordersScreens } from './orders';
import { pharmaciesScreens } from './pharmacies';
import { placesScreens } from './places';
import { prescriptionsScreens } from './prescriptions';
import { recordsScreens } from './records';
import { slotsScreens } from './slots';
import { subscriptionsScreens } from './subscriptions';
import { wellnessScreens } from './wellness';

export const screens: Required<ScreenTable> = {
  ...accountScreens,
  ...authScreens,
  ...cartScreens,
  ...catalogueScreens,
  ...complaintsScreens,
  ...consultationsScreens,
  ...deliveriesScreens,
  ...familyScreens,
  ...homeScreens,
  ...messagesScreens,
  ...ordersScreens,
  ...pharmaciesScreens,
  ...placesScreens,
  ...prescriptionsScreens,
  ...recordsScreens,
  ...slotsScreens,
  ...subscriptionsScreens,
  ...wellnessScreens,
};
