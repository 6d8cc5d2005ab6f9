import { setTimeout as sleep } from 'node:timers/promises';
import { addressOf } from '@furasira/contract/api';
import { MINUTE, shift } from '@furasira/contract/rules/time';
import type { Clock } from '@furasira/server/platform/clock';
import type { Charge, PaymentGateway, Verdict } from '@furasira/server/platform/providers/payment-gateway';
import type { FastifyInstance } from 'fastify';
import { addProviderPage, providerPageUrl } from './provider-page';

/** What a charge does when its amount ends in these digits, or its wallet is 99 99 9 followed by them. */
const BEHAVIOURS = {
  991: 'decline',
  992: 'stayPending',
  993: 'loseCallback',
  994: 'repeatCallback',
  996: 'delayCallback',
  997: 'loseAnswer',
  998: 'loseRequest',
} as const;
export type Behaviour = (typeof BEHAVIOURS)[keyof typeof BEHAVIOURS] | 'approve';

const CALLBACK_DELAY_MS = 5000;
const PAYER_PATIENCE = 30 * MINUTE;

interface Entry {
  kind: 'charge' | 'refund';
  amountXof: number;
  status: Verdict['status'];
  at: Date;
}

export interface FakeGateway extends PaymentGateway {
  /** Adds the provider's own pages, and lets it call the API back. */
  attach: (api: FastifyInstance) => void;
  /** The provider's books, by transfer id. */
  ledger: Map<string, Entry>;
  /** Decides the next charge, whatever its amount. */
  next: (behaviour: Behaviour) => void;
  /** The payer answers, and the provider calls back. */
  conclude: (id: string, status: 'succeeded' | 'failed') => Promise<void>;
}

function behaviourOf({ amountXof, phone, method }: Charge): Behaviour {
  const ending = /^\+22399999(\d{3})$/.exec(phone ?? '')?.[1] ?? String(amountXof % 1000);
  const special = new Map<string, Behaviour>(Object.entries(BEHAVIOURS)).get(ending);
  return special ?? (method === 'card' ? 'stayPending' : 'approve');
}

export function createFakeGateway(clock: Clock): FakeGateway {
  const ledger = new Map<string, Entry>();
  let planned: Behaviour | undefined;
  let api: FastifyInstance | undefined;

  function verdictOf(id: string, { status, amountXof, at }: Entry): Verdict {
    if (status === 'succeeded') return { status, amountXof, reference: id };
    return clock.now() > shift(at, PAYER_PATIENCE) ? { status: 'failed' } : { status };
  }

  function book(id: string, details: Omit<Entry, 'at'>): Verdict {
    const entry = ledger.get(id) ?? { ...details, at: clock.now() };
    ledger.set(id, entry);
    return verdictOf(id, entry);
  }

  async function callBack(id: string): Promise<void> {
    const { method, path } = addressOf('PUT /payments/:id/callback', { id });
    if (api?.server.listening) await api.inject({ method, path });
  }

  async function conclude(id: string, status: 'succeeded' | 'failed'): Promise<void> {
    const entry = ledger.get(id);
    if (entry && entry.status !== 'succeeded') entry.status = status;
    await callBack(id);
  }

  async function charge(asked: Charge): Promise<Verdict> {
    const { id, amountXof } = asked;
    const bookAs = (status: Entry['status']): Verdict => book(id, { kind: 'charge', amountXof, status });
    const behaviour = planned ?? behaviourOf(asked);
    planned = undefined;

    switch (behaviour) {
      case 'approve':
        return bookAs('succeeded');
      case 'decline':
        return bookAs('failed');
      case 'loseRequest':
        throw new Error('The charge never reached the provider');
      case 'loseAnswer':
        bookAs('succeeded');
        throw new Error('The provider took the money, and its answer was lost');
      case 'stayPending':
        bookAs('pending');
        break;
      case 'loseCallback':
        bookAs('succeeded');
        break;
      case 'repeatCallback':
        bookAs('succeeded');
        await Promise.all([callBack(id), callBack(id), callBack(id)]);
        break;
      case 'delayCallback':
        bookAs('pending');
        void sleep(CALLBACK_DELAY_MS, undefined, { ref: false }).then(() => conclude(id, 'succeeded'));
    }
    return {
      status: 'pending',
      pageUrl: api && asked.method === 'card' ? providerPageUrl(api, id) : undefined,
    };
  }

  return {
    methods: ['mobile_money', 'card'],
    ledger,
    charge,
    conclude,
    next: (behaviour) => void (planned = behaviour),
    refund: ({ id, amountXof }) =>
      Promise.resolve(book(id, { kind: 'refund', amountXof, status: 'succeeded' })),
    lookUp({ id }) {
      const entry = ledger.get(id);
      return Promise.resolve(entry && verdictOf(id, entry));
    },
    attach(instance) {
      api = instance;
      addProviderPage(instance, { amountOf: (id) => ledger.get(id)?.amountXof, conclude });
    },
  };
}
