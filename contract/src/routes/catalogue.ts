import type { ErrorTable, RouteTable } from '../route';

export const catalogueRoutes = {} as const satisfies RouteTable;

export const catalogueErrors = {} as const satisfies ErrorTable;
