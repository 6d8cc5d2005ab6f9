import type { ErrorTable, RouteTable } from '../route';

export const familyRoutes = {} as const satisfies RouteTable;

export const familyErrors = {} as const satisfies ErrorTable;
