import type { ErrorTable, RouteTable } from '../route';

export const complaintsRoutes = {} as const satisfies RouteTable;

export const complaintsErrors = {} as const satisfies ErrorTable;
