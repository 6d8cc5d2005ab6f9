import type { ErrorTable, RouteTable } from '../route';

export const pharmaciesRoutes = {} as const satisfies RouteTable;

export const pharmaciesErrors = {} as const satisfies ErrorTable;
