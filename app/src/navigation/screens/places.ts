import type { SavedAddress } from '@furasira/contract/routes/places';
import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Addresses: undefined;
    AddressEditor: { address?: SavedAddress };
  }
}

export const placesScreens = {
  Addresses: {
    for: ['patient'],
    load: () => require('../../screens/patient/places/AddressesScreen').AddressesScreen,
  },
  AddressEditor: {
    for: ['patient'],
    load: () => require('../../screens/patient/places/AddressEditorScreen').AddressEditorScreen,
  },
} satisfies ScreenTable;
