import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import type { LocationFix } from '@/domain/location-fix';

import { createLocationAdapter } from '../location';

jest.mock('@/utils/logger');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  ActivityType: jest.requireActual('expo-location').ActivityType,
  getBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const library = Location as unknown as Record<keyof typeof Location, jest.Mock>;
const COORDS = { latitude: 50.94, longitude: 6.96, accuracy: 4.5, speed: 1.8 };
const REFUSED = { status: 'denied', canAskAgain: true };

function runTask(body: { data: unknown; error: unknown }): Promise<void> {
  return (TaskManager.defineTask as jest.Mock).mock.lastCall[1](body);
}

async function collectFixes(body: { data: unknown; error: unknown }): Promise<LocationFix[]> {
  const received: LocationFix[] = [];
  createLocationAdapter().setFixHandler(async (fixes) => {
    received.push(...fixes);
  });
  await runTask(body);
  return received;
}

beforeEach(() => {
  jest.clearAllMocks();
  library.hasServicesEnabledAsync.mockResolvedValue(true);
});

describe('access', () => {
  it.each([
    [{ status: 'granted', android: { accuracy: 'fine' } }, 'granted'],
    [{ status: 'granted', ios: { accuracy: 'full' } }, 'granted'],
    [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
    [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ status: 'undetermined', canAskAgain: true, ios: { accuracy: 'reduced' } }, 'undetermined'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
  ])('maps %j to %s', async (response, expected) => {
    library.getForegroundPermissionsAsync.mockResolvedValue(response);
    expect(await createLocationAdapter().getAccess()).toBe(expected);
  });

  it.each(['getAccess', 'requestAccess'] as const)('%s reports disabled services', async (name) => {
    library.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await createLocationAdapter()[name]()).toBe('servicesOff');
  });

  it('is undetermined again after a one-time grant has expired', async () => {
    library.getForegroundPermissionsAsync.mockResolvedValue(REFUSED);
    expect(await createLocationAdapter().getAccess()).toBe('undetermined');
  });

  it('stays denied after a refused prompt', async () => {
    library.requestForegroundPermissionsAsync.mockResolvedValue(REFUSED);
    library.getForegroundPermissionsAsync.mockResolvedValue(REFUSED);
    const adapter = createLocationAdapter();
    await adapter.requestAccess();
    expect(await adapter.getAccess()).toBe('denied');
  });

  it('is granted when the settings change after a refused prompt', async () => {
    library.requestForegroundPermissionsAsync.mockResolvedValue(REFUSED);
    library.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
    const adapter = createLocationAdapter();
    await adapter.requestAccess();
    expect(await adapter.getAccess()).toBe('granted');
  });

  it('reports a refused background prompt', async () => {
    library.requestBackgroundPermissionsAsync.mockResolvedValue(REFUSED);
    expect(await createLocationAdapter().requestBackgroundPermission()).toBe('denied');
  });

  it('reports a granted background permission', async () => {
    library.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
    expect(await createLocationAdapter().getBackgroundPermission()).toBe('granted');
  });

  it("opens the platform's location settings", async () => {
    const isAndroid = Platform.OS === 'android';
    const open = jest.spyOn(Linking, isAndroid ? 'sendIntent' : 'openSettings').mockResolvedValue();
    await createLocationAdapter().openLocationSettings();
    expect(open.mock.calls).toEqual([
      isAndroid ? ['android.settings.LOCATION_SOURCE_SETTINGS'] : [],
    ]);
  });
});

describe('updates', () => {
  it('requests every fix, without automatic pauses, in a foreground service', async () => {
    await createLocationAdapter().startUpdates({ title: 'Ride', body: 'Recording' });
    expect(library.startLocationUpdatesAsync).toHaveBeenCalledWith('concho-ride-location', {
      accuracy: Location.Accuracy.BestForNavigation,
      activityType: Location.ActivityType.Fitness,
      timeInterval: 2_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Ride',
        notificationBody: 'Recording',
        notificationColor: '#6528C4',
        killServiceOnDestroy: false,
      },
    });
  });

  it('stops a registered task', async () => {
    library.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    await createLocationAdapter().stopUpdates();
    expect(library.stopLocationUpdatesAsync).toHaveBeenCalledWith('concho-ride-location');
  });

  it('does not stop a task that is not registered', async () => {
    library.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
    await createLocationAdapter().stopUpdates();
    expect(library.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

describe('task', () => {
  it('is defined when the adapter is created', () => {
    createLocationAdapter();
    expect(TaskManager.defineTask).toHaveBeenCalledWith(
      'concho-ride-location',
      expect.any(Function),
    );
  });

  it('passes fixes with whole-millisecond timestamps', async () => {
    const data = { locations: [{ timestamp: 1_000.6, coords: COORDS }] };
    expect(await collectFixes({ data, error: null })).toEqual([
      { timestampMs: 1_001, latitude: 50.94, longitude: 6.96, accuracyM: 4.5, speedMps: 1.8 },
    ]);
  });

  it.each([0, -1, null])('maps an accuracy and speed of %s to null', async (value) => {
    const coords = { ...COORDS, accuracy: value, speed: value };
    const data = { locations: [{ timestamp: 1_000, coords }] };
    expect(await collectFixes({ data, error: null })).toMatchObject([
      { accuracyM: null, speedMps: null },
    ]);
  });

  it('passes nothing for an error without data', async () => {
    expect(await collectFixes({ data: null, error: { code: 0, message: 'unknown' } })).toEqual([]);
  });

  it('settles with the handler', async () => {
    createLocationAdapter().setFixHandler(() => Promise.reject(new Error('Storage is full')));
    await expect(runTask({ data: { locations: [] }, error: null })).rejects.toThrow('is full');
  });
});
