import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Wellness: undefined;
    Visit: { visitId: string };
    ProviderVisits: undefined;
  }
}

export const wellnessScreens = {} satisfies ScreenTable;
