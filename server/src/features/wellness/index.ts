import type { Feature } from '../../platform/feature';
import { closeOverdueVisits } from './close-overdue';
import { getProvider, listProviders } from './providers';
import { getVisit, listVisits } from './read-visits';
import { requestVisit } from './request-visit';
import { cancelVisit, confirmVisit, finishVisit } from './steps';

export const wellness: Feature = {
  endpoints: [
    listProviders,
    getProvider,
    requestVisit,
    listVisits,
    getVisit,
    confirmVisit,
    finishVisit,
    cancelVisit,
  ],
  sweeps: [closeOverdueVisits],
};
