import type { Feature } from '../../platform/feature';
import { accept, collect, dropOff, giveBack, handOver, nobodyHome } from './job-steps';
import { offerScheduledOrders } from './offer-scheduled';
import { listOffers } from './offers';
import { eraseStrayPositions, getPosition, reportPositions } from './positions';
import { getTotals, listRuns } from './runs';
import { countOnShift, endAbandonedShifts, getShift, setShift } from './shift';
import { endUnconfirmedReturns, withdrawUncollectedJobs } from './stalled-trips';

export const deliveries: Feature = {
  endpoints: [
    countOnShift,
    getShift,
    setShift,
    listOffers,
    accept,
    collect,
    giveBack,
    nobodyHome,
    dropOff,
    handOver,
    reportPositions,
    getPosition,
    listRuns,
    getTotals,
  ],
  sweeps: [
    endAbandonedShifts,
    withdrawUncollectedJobs,
    endUnconfirmedReturns,
    offerScheduledOrders,
    eraseStrayPositions,
  ],
};
