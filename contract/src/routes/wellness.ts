import type { ErrorTable, RouteTable } from '../route';

export const wellnessRoutes = {} as const satisfies RouteTable;

export const wellnessErrors = {} as const satisfies ErrorTable;
