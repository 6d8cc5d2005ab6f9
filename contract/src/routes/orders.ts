import type { ErrorTable, RouteTable } from '../route';

export const ordersRoutes = {} as const satisfies RouteTable;

export const ordersErrors = {} as const satisfies ErrorTable;
