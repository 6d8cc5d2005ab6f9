import type { Feature } from '../../platform/feature';
import { getEarliestSlot, listFreeSlots } from './free-slots';
import { forgetUnbookedSlots, listOwnDays, listOwnTimes, removeSlots } from './own-slots';
import { getPractice, updatePractice } from './practitioners';
import { publishSlots } from './publish-slots';

export const slots: Feature = {
  endpoints: [
    getPractice,
    updatePractice,
    listOwnDays,
    listOwnTimes,
    publishSlots,
    removeSlots,
    listFreeSlots,
    getEarliestSlot,
  ],
  sweeps: [forgetUnbookedSlots],
};
