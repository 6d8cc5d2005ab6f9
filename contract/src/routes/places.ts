import type { ErrorTable, RouteTable } from '../route';

export const placesRoutes = {} as const satisfies RouteTable;

export const placesErrors = {} as const satisfies ErrorTable;
