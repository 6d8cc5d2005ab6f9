import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    SlotEditor: undefined;
    PublishSlots: undefined;
  }
}

export const slotsScreens = {
  SlotEditor: {
    for: ['doctor', 'provider'],
    load: () => require('../../screens/shared/slots/SlotEditorScreen').SlotEditorScreen,
  },
  PublishSlots: {
    for: ['doctor', 'provider'],
    load: () => require('../../screens/shared/slots/PublishSlotsScreen').PublishSlotsScreen,
  },
} satisfies ScreenTable;
