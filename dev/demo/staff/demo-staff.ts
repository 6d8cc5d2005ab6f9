import { openSession } from '@furasira/server/features/auth/sessions';
import type { Services } from '@furasira/server/platform/services';
import { dayOf } from '@furasira/contract/rules/time';
import { ApiClient } from '../../server/api-client';
import { answerMessages } from './answer-messages';
import { confirmVisits } from './confirm-visits';
import { deliverOrders } from './deliver-orders';
import { holdConsultations } from './hold-consultations';
import { prepareOrders } from './prepare-orders';
import { quoteRequests } from './quote-requests';

const ROUND_MS = 2000;
const DUTIES = [
  quoteRequests,
  prepareOrders,
  deliverOrders,
  holdConsultations,
  answerMessages,
  confirmVisits,
];

export interface DemoStaff {
  isWorking: () => boolean;
  resume: () => void;
  /** Returns once the round under way is over. */
  pause: () => Promise<void>;
}

/** Plays the staff, so that one person alone can follow a whole flow. */
export function createDemoStaff(services: Services, apiUrl: () => string): DemoStaff {
  const clients = new Map<string, ApiClient>();

  async function actAs(userId: string): Promise<ApiClient> {
    // One session a day: moving the clock far ahead ends the older ones.
    const key = `${userId} ${dayOf(services.clock.now())}`;
    const client =
      clients.get(key) ?? new ApiClient(apiUrl(), await services.transact((tx) => openSession(tx, userId)));
    clients.set(key, client);
    return client;
  }

  async function playRound(): Promise<void> {
    for (const duty of DUTIES) {
      await duty({ services, actAs }).catch((err: unknown) =>
        services.log.warn({ err }, `demo staff could not ${duty.name}`),
      );
    }
  }

  let timer: NodeJS.Timeout | undefined;
  let round: Promise<void> | undefined;
  return {
    isWorking: () => timer !== undefined,
    resume() {
      timer ??= setInterval(() => {
        round ??= playRound().finally(() => (round = undefined));
      }, ROUND_MS);
    },
    async pause() {
      clearInterval(timer);
      timer = undefined;
      await round;
    },
  };
}
