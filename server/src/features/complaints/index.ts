import type { Feature } from '../../platform/feature';
import { correctBirthDate, reply, startReview } from './answer-complaint';
import { getDeskComplaint, listQueue } from './desk';
import { getDeskOrder, listLockedHandovers, release } from './desk-orders';
import { fileComplaint } from './file-complaint';
import { getOwnComplaint, listOwnComplaints } from './own-complaints';

export const complaints: Feature = {
  endpoints: [
    fileComplaint,
    listOwnComplaints,
    getOwnComplaint,
    listQueue,
    getDeskComplaint,
    startReview,
    reply,
    correctBirthDate,
    listLockedHandovers,
    getDeskOrder,
    release,
  ],
};
