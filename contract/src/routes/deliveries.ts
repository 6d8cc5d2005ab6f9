import type { ErrorTable, RouteTable } from '../route';

export const deliveriesRoutes = {} as const satisfies RouteTable;

export const deliveriesErrors = {} as const satisfies ErrorTable;
