import { authErrors } from './routes/auth';
import { cartErrors } from './routes/cart';
import { catalogueErrors } from './routes/catalogue';
import { complaintsErrors } from './routes/complaints';
import { consultationsErrors } from './routes/consultations';
import { deliveriesErrors } from './routes/deliveries';
import { familyErrors } from './routes/family';
import { meErrors } from './routes/me';
import { mediaErrors } from './routes/media';
import { messagesErrors } from './routes/messages';
import { ordersErrors } from './routes/orders';
import { pharmaciesErrors } from './routes/pharmacies';
import { placesErrors } from './routes/places';
import { prescriptionsErrors } from './routes/prescriptions';
import { recordsErrors } from './routes/records';
import { slotsErrors } from './routes/slots';
import { subscriptionsErrors } from './routes/subscriptions';
import { systemErrors } from './routes/system';
import { wellnessErrors } from './routes/wellness';

export const errorStatuses = {
  ...authErrors,
  ...cartErrors,
  ...catalogueErrors,
  ...complaintsErrors,
  ...consultationsErrors,
  ...deliveriesErrors,
  ...familyErrors,
  ...meErrors,
  ...mediaErrors,
  ...messagesErrors,
  ...ordersErrors,
  ...pharmaciesErrors,
  ...placesErrors,
  ...prescriptionsErrors,
  ...recordsErrors,
  ...slotsErrors,
  ...subscriptionsErrors,
  ...systemErrors,
  ...wellnessErrors,
};

export type ErrorCode = keyof typeof errorStatuses;

/** Values that the translated message may name, such as a limit. */
export type ErrorDetails = Record<string, string | number>;

export interface ErrorBody {
  error: ErrorCode;
  details?: ErrorDetails;
}
