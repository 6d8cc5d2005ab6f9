import type { ErrorTable, RouteTable } from '../route';

export const slotsRoutes = {} as const satisfies RouteTable;

export const slotsErrors = {} as const satisfies ErrorTable;
