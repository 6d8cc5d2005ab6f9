import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Family: undefined;
    Relative: { profileId: string };
  }
}

export const familyScreens = {
  Family: { for: ['patient'], load: () => require('../../screens/patient/family/FamilyScreen').FamilyScreen },
  Relative: {
    for: ['patient'],
    load: () => require('../../screens/patient/family/RelativeScreen').RelativeScreen,
  },
} satisfies ScreenTable;
