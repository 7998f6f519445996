import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { THEMES } from '@/constants/theme';
import type { LocationFix } from '@/domain/location-fix';
import type { PermissionState } from '@/types/adapters';
import type { LocationAccess, LocationAdapter, LocationFixHandler } from '@/types/ride-adapters';
import { logWarning } from '@/utils/logger';

import { createPermissionMapper } from './permission-state';

/** The operating system stores this name, so a rename orphans a ride that spans an app update. */
const TASK_NAME = 'concho-ride-location';

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Android requires both intervals to pass and iOS ignores the time, so domain/ does the sampling.
  timeInterval: 2_000,
  distanceInterval: 0,
  // The native default is true, and iOS does not resume paused updates in the background.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.Fitness,
  showsBackgroundLocationIndicator: true,
};

/** Android reports an unknown accuracy or speed as 0, and iOS as a negative number. */
function getKnownValue(value: number | null): number | null {
  return value !== null && value > 0 ? value : null;
}

function toLocationFix({ timestamp, coords }: Location.LocationObject): LocationFix {
  return {
    // iOS reports fractions of a millisecond.
    timestampMs: Math.round(timestamp),
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyM: getKnownValue(coords.accuracy),
    speedMps: getKnownValue(coords.speed),
  };
}

function toLocationAccess(
  permission: PermissionState,
  { android, ios }: Location.LocationPermissionResponse,
): LocationAccess {
  const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return permission === 'granted' && isApproximate ? 'approximate' : permission;
}

/**
 * Defines the location task. Call it and `setFixHandler` while the entry file is evaluated: an
 * event for an undefined task unregisters that task.
 */
export function createLocationAdapter(): LocationAdapter {
  const mapForegroundPermission = createPermissionMapper();
  const mapBackgroundPermission = createPermissionMapper();
  let fixHandler: LocationFixHandler | null = null;

  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    TASK_NAME,
    async ({ data, error }) => {
      // iOS reports a temporary loss of position as an error with no data, and then continues.
      if (error) return logWarning(`Task ${TASK_NAME} received an error`, error);
      if (!fixHandler) throw new Error(`Task ${TASK_NAME} ran before setFixHandler`);
      // The process can be suspended as soon as the task has finished.
      await fixHandler(data.locations.map(toLocationFix));
    },
  );

  return {
    // Services come first: while they are off, iOS reports every permission as denied.
    async getAccess() {
      if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
      const response = await Location.getForegroundPermissionsAsync();
      return toLocationAccess(mapForegroundPermission(response), response);
    },

    async requestAccess() {
      if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
      const response = await Location.requestForegroundPermissionsAsync();
      const permission = mapForegroundPermission(response, { isRequestResult: true });
      return toLocationAccess(permission, response);
    },

    async getBackgroundPermission() {
      return mapBackgroundPermission(await Location.getBackgroundPermissionsAsync());
    },

    async requestBackgroundPermission() {
      const response = await Location.requestBackgroundPermissionsAsync();
      return mapBackgroundPermission(response, { isRequestResult: true });
    },

    // iOS has no public link to the Location Services switch; the app's own page is the nearest.
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),

    setFixHandler(handler) {
      fixHandler = handler;
    },

    // For a registered task, both platforms apply the options and restart the updates.
    startUpdates: ({ title, body }) =>
      Location.startLocationUpdatesAsync(TASK_NAME, {
        ...UPDATE_OPTIONS,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          notificationColor: THEMES.light.colors.accent,
          killServiceOnDestroy: false,
        },
      }),

    async stopUpdates() {
      // Stopping a task that is not registered rejects.
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
  };
}
