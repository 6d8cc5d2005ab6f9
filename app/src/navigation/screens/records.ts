import type { RecordItem } from '@furasira/contract/routes/records';
import type { RecordType } from '@furasira/contract/rules/records';
import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Record: undefined;
    RecordItem: { profileId: string; itemId: string };
    RecordEditor: { profileId: string; type: RecordType; item?: RecordItem };
  }
}

export const recordsScreens = {
  Record: { for: ['patient'], load: () => require('../../screens/patient/record/RecordScreen').RecordScreen },
  RecordItem: {
    for: ['patient'],
    load: () => require('../../screens/patient/record/RecordItemScreen').RecordItemScreen,
  },
  RecordEditor: {
    for: ['patient'],
    load: () => require('../../screens/patient/record/editor/RecordEditorScreen').RecordEditorScreen,
  },
} satisfies ScreenTable;
