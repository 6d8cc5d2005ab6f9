import type { RouteTable } from '../route';

export const trackingRoutes = {} as const satisfies RouteTable;
