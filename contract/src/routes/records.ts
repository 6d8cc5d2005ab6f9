import type { ErrorTable, RouteTable } from '../route';

export const recordsRoutes = {} as const satisfies RouteTable;

export const recordsErrors = {} as const satisfies ErrorTable;
