import type { Feature } from '../../platform/feature';
import { getEmergency, openEmergencyThread, openThread } from './open-thread';
import { getThread, listMessages, listThreads, markThreadRead } from './read-threads';
import { sendMessage } from './send-message';

export const messages: Feature = {
  endpoints: [
    getEmergency,
    openEmergencyThread,
    openThread,
    listThreads,
    getThread,
    listMessages,
    markThreadRead,
    sendMessage,
  ],
};
