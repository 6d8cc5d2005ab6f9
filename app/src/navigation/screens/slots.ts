import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    SlotEditor: undefined;
  }
}

export const slotsScreens = {} satisfies ScreenTable;
