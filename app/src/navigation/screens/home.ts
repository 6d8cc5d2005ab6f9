import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Home: undefined;
    Tracking: undefined;
    Notifications: undefined;
  }
}

export const homeScreens = {
  Home: { for: ['patient'], load: () => require('../../screens/patient/home/HomeScreen').HomeScreen },
  Tracking: {
    for: ['patient'],
    load: () => require('../../screens/patient/tracking/TrackingScreen').TrackingScreen,
  },
  Notifications: {
    for: ['patient'],
    load: () => require('../../screens/patient/home/NotificationsScreen').NotificationsScreen,
  },
} satisfies ScreenTable;
