import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Threads: undefined;
    Thread: { threadId: string } | { doctorId: string };
    Emergency: undefined;
  }
}

export const messagesScreens = {} satisfies ScreenTable;
