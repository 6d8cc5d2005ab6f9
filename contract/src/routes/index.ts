import { authRoutes } from './auth';
import { cartRoutes } from './cart';
import { catalogueRoutes } from './catalogue';
import { complaintsRoutes } from './complaints';
import { consultationsRoutes } from './consultations';
import { deliveriesRoutes } from './deliveries';
import { familyRoutes } from './family';
import { meRoutes } from './me';
import { mediaRoutes } from './media';
import { messagesRoutes } from './messages';
import { notificationsRoutes } from './notifications';
import { ordersRoutes } from './orders';
import { pharmaciesRoutes } from './pharmacies';
import { placesRoutes } from './places';
import { prescriptionsRoutes } from './prescriptions';
import { recordsRoutes } from './records';
import { slotsRoutes } from './slots';
import { subscriptionsRoutes } from './subscriptions';
import { systemRoutes } from './system';
import { trackingRoutes } from './tracking';
import { wellnessRoutes } from './wellness';

export const routes = {
  ...authRoutes,
  ...cartRoutes,
  ...catalogueRoutes,
  ...complaintsRoutes,
  ...consultationsRoutes,
  ...deliveriesRoutes,
  ...familyRoutes,
  ...meRoutes,
  ...mediaRoutes,
  ...messagesRoutes,
  ...notificationsRoutes,
  ...ordersRoutes,
  ...pharmaciesRoutes,
  ...placesRoutes,
  ...prescriptionsRoutes,
  ...recordsRoutes,
  ...slotsRoutes,
  ...subscriptionsRoutes,
  ...systemRoutes,
  ...trackingRoutes,
  ...wellnessRoutes,
};
