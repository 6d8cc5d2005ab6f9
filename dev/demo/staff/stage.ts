import type { Services } from '@furasira/server/platform/services';
import type { ApiClient } from '../../server/api-client';

export interface Stage {
  /** For finding who has work to do. Acting goes through the API, as it does for real staff. */
  services: Services;
  actAs: (userId: string) => Promise<ApiClient>;
}
