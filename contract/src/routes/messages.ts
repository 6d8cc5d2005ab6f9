import type { ErrorTable, RouteTable } from '../route';

export const messagesRoutes = {} as const satisfies RouteTable;

export const messagesErrors = {} as const satisfies ErrorTable;
