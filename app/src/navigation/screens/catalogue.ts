import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    MedicineSearch: { query?: string } | undefined;
    Medicine: { medicineId: string };
    SheetIndex: undefined;
    SheetQueue: undefined;
  }
}

export const catalogueScreens = {} satisfies ScreenTable;
