import type { Notice, PushService } from '@furasira/server/platform/providers/push-service';

/** A PushService that only records its calls. */
export function createRecordingPush() {
  const calls = { registered: [] as string[], scheduled: [] as Notice[], cancelled: [] as string[] };
  const push: PushService = {
    register: (device) => void calls.registered.push(device.data.userId),
    schedule: async (_tx, ...notices) => void calls.scheduled.push(...notices),
    cancel: async (_tx, subjectId) => void calls.cancelled.push(subjectId),
  };
  return { push, calls };
}
