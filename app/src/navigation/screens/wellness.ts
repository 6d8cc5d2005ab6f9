import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Wellness: undefined;
    Provider: { providerId: string };
    Visit: { visitId: string };
    ProviderVisits: undefined;
  }
}

export const wellnessScreens = {
  Wellness: { for: ['patient'], load: () => require('../../screens/patient/wellness/WellnessScreen').WellnessScreen },
  Provider: { for: ['patient'], load: () => require('../../screens/patient/wellness/ProviderScreen').ProviderScreen },
  Visit: { for: ['patient', 'provider'], load: () => require('../../screens/shared/wellness/VisitScreen').VisitScreen },
  ProviderVisits: { for: ['provider'], load: () => require('../../screens/provider/ProviderVisitsScreen').ProviderVisitsScreen },
} satisfies ScreenTable;
