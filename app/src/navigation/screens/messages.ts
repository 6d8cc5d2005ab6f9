import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Threads: undefined;
    Thread: { threadId: string; doctorId?: undefined } | { doctorId: string; threadId?: undefined };
    Emergency: undefined;
  }
}

export const messagesScreens = {
  Threads: {
    for: ['patient', 'doctor'],
    load: () => require('../../screens/shared/messages/ThreadsScreen').ThreadsScreen,
  },
  Thread: {
    for: ['patient', 'doctor'],
    load: () => require('../../screens/shared/messages/ThreadScreen').ThreadScreen,
  },
  Emergency: {
    for: ['patient', 'visitor'],
    load: () => require('../../screens/patient/emergency/EmergencyScreen').EmergencyScreen,
  },
} satisfies ScreenTable;
