import type { ErrorTable, RouteTable } from '../route';

export const prescriptionsRoutes = {} as const satisfies RouteTable;

export const prescriptionsErrors = {} as const satisfies ErrorTable;
