import type { Endpoint } from './http/endpoint';
import type { CallerSocket } from './realtime';
import type { Services } from './services';

/** Slow or outside work on one row. It may run more than once, so it must be idempotent. */
export interface Job {
  name: string;
  run: (services: Services, id: string) => Promise<void>;
}

/** Acts on whatever the clock has made due. Runs each minute, possibly in several processes at once. */
export type Sweep = (services: Services) => Promise<void>;

export interface Feature {
  endpoints?: Endpoint[];
  jobs?: Job[];
  sweeps?: Sweep[];
  onSocket?: (services: Services, socket: CallerSocket) => void;
}
