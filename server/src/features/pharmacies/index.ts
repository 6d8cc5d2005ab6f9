import type { Feature } from '../../platform/feature';
import { listOffers } from './list-offers';

export const pharmacies: Feature = { endpoints: [listOffers] };
