import type { ErrorTable, RouteTable } from '../route';

export const subscriptionsRoutes = {} as const satisfies RouteTable;

export const subscriptionsErrors = {} as const satisfies ErrorTable;
