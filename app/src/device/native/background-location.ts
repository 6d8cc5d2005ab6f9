import { POSITION_EVERY_MS } from '@furasira/contract/rules/deliveries';
import { openSettings } from 'expo-linking';
import {
  Accuracy,
  ActivityType,
  hasStartedLocationUpdatesAsync,
  requestForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  type LocationObject,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { colors } from '../../theme';
import type { BackgroundLocation } from '../background-location';

const TASK = 'courier-position';

export const backgroundLocation: BackgroundLocation = {
  define(onFixes) {
    defineTask<{ locations: LocationObject[] }>(TASK, async ({ data, error }) => {
      if (error) return;
      const newest = Math.max(...data.locations.map(({ timestamp }) => timestamp));
      await onFixes(
        data.locations.map(({ coords, timestamp }) => ({
          lat: coords.latitude,
          lng: coords.longitude,
          ageMs: newest - timestamp,
        })),
      );
    });
  },

  // Started while the app is in view, it goes on out of view with no "always" permission on either system.
  async start({ title, body }) {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted || !(await hasServicesEnabledAsync())) return false;
    await startLocationUpdatesAsync(TASK, {
      accuracy: Accuracy.High,
      timeInterval: POSITION_EVERY_MS,
      distanceInterval: 0,
      activityType: ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body, notificationColor: colors.blue },
    });
    return true;
  },

  async stop() {
    if (await hasStartedLocationUpdatesAsync(TASK)) await stopLocationUpdatesAsync(TASK);
  },

  openSettings,
};
