import type { ErrorTable, RouteTable } from '../route';

export const consultationsRoutes = {} as const satisfies RouteTable;

export const consultationsErrors = {} as const satisfies ErrorTable;
