import type { Feature } from '../../platform/feature';
import { cancelVisit, closePastVisits, confirmVisit, finishVisit } from './move-visit';
import { getProvider, listProviders } from './providers';
import { getVisit, listVisits } from './read-visits';
import { requestVisit } from './request-visit';

export const wellness: Feature = {
  endpoints: [listProviders, getProvider, requestVisit, listVisits, getVisit, confirmVisit, finishVisit, cancelVisit],
  sweeps: [closePastVisits],
};
