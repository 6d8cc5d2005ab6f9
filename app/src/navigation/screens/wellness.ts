import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Wellness: undefined;
    Provider: { providerId: string };
    Visit: { visitId: string };
    ProviderVisits: undefined;
    ProviderVisit: { visitId: string };
  }
}

export const wellnessScreens = {
  Wellness: {
    for: ['patient'],
    load: () => require('../../screens/patient/wellness/WellnessScreen').WellnessScreen,
  },
  Provider: {
    for: ['patient'],
    load: () => require('../../screens/patient/wellness/ProviderScreen').ProviderScreen,
  },
  Visit: { for: ['patient'], load: () => require('../../screens/patient/wellness/VisitScreen').VisitScreen },
  ProviderVisits: {
    for: ['provider'],
    load: () => require('../../screens/provider/ProviderVisitsScreen').ProviderVisitsScreen,
  },
  ProviderVisit: {
    for: ['provider'],
    load: () => require('../../screens/provider/ProviderVisitScreen').ProviderVisitScreen,
  },
} satisfies ScreenTable;
