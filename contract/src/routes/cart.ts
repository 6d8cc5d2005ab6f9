import type { ErrorTable, RouteTable } from '../route';

export const cartRoutes = {} as const satisfies RouteTable;

export const cartErrors = {} as const satisfies ErrorTable;
