import type { Language } from '@furasira/contract/rules/accounts';
import type { Family } from '@furasira/contract/rules/medicines';
import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    MedicineSearch: { query?: string; family?: Family | undefined } | undefined;
    Medicine: { medicineId: string };
    SheetIndex: undefined;
    MedicineSheet: { substanceId: string };
    SheetQueue: undefined;
    SheetEditor: { substanceId: string; language: Language };
  }
}

export const catalogueScreens = {
  MedicineSearch: {
    for: ['patient'],
    load: () => require('../../screens/patient/medicines/MedicineSearchScreen').MedicineSearchScreen,
  },
  Medicine: {
    for: ['patient'],
    load: () => require('../../screens/patient/medicines/MedicineScreen').MedicineScreen,
  },
  SheetIndex: {
    for: ['visitor', 'patient'],
    load: () => require('../../screens/shared/sheets/SheetIndexScreen').SheetIndexScreen,
  },
  MedicineSheet: {
    for: ['visitor', 'patient'],
    load: () => require('../../screens/shared/sheets/MedicineSheetScreen').MedicineSheetScreen,
  },
  SheetQueue: {
    for: ['reviewer'],
    load: () => require('../../screens/reviewer/SheetQueueScreen').SheetQueueScreen,
  },
  SheetEditor: {
    for: ['reviewer'],
    load: () => require('../../screens/reviewer/SheetEditorScreen').SheetEditorScreen,
  },
} satisfies ScreenTable;
