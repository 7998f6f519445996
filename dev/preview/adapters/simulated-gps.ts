import { createStore } from 'zustand/vanilla';

import { createPreviewSetting } from '@/dev/preview/preview-setting';
import { logSystemAction } from '@/dev/preview/system-log';
import { RouteGenerator } from '@/dev/rides/route-generator';
import { SECOND_MS } from '@/domain/dates';
import type { LocationFix } from '@/domain/location-fix';
import type { PermissionState } from '@/types/adapters';
import type { LocationAccess, LocationAdapter, LocationFixHandler } from '@/types/ride-adapters';

import { clockOffsetSetting, simulatedClock } from './simulated-clock';

const FIX_INTERVAL_SECONDS = 2;
const TICK_INTERVAL_MS = SECOND_MS;

/** The accuracy that each signal reports; `null` keeps the route generator's own. */
export const SIGNAL_ACCURACIES_M = { good: null, weak: 22, unusable: 65 };
export type GpsSignal = keyof typeof SIGNAL_ACCURACIES_M;

export const locationAccessSetting = createPreviewSetting<LocationAccess>(
  'locationAccess',
  'undetermined',
);
export const backgroundPermissionSetting = createPreviewSetting<PermissionState>(
  'backgroundPermission',
  'undetermined',
);
export const deniesPromptsSetting = createPreviewSetting('deniesLocationPrompts', false);
export const gpsSignalSetting = createPreviewSetting<GpsSignal>('gpsSignal', 'good');
export const isStandingSetting = createPreviewSetting('isStanding', false);
/** Simulated seconds for each real second while the GPS runs. */
export const rideRateSetting = createPreviewSetting('rideRate', 1);
/** A ride that is resumed after a reload continues from here. */
const lastFixSetting = createPreviewSetting<LocationFix | null>('lastFix', null);

/** Not persisted: a reload ends the updates, as a crash does. */
export const isGpsRunningStore = createStore<boolean>(() => false);

let fixHandler: LocationFixHandler | null = null;
let tickTimer: ReturnType<typeof setInterval> | undefined;
let generator: RouteGenerator | null = null;
let lastFixAtMs = 0;

function createFix(seconds: number, isStanding: boolean): LocationFix {
  generator ??= new RouteGenerator({ seed: 3, origin: lastFixSetting.getState() ?? undefined });
  lastFixAtMs += seconds * SECOND_MS;
  const fix = generator.advance(isStanding ? 0 : seconds, lastFixAtMs);
  const accuracyM = SIGNAL_ACCURACIES_M[gpsSignalSetting.getState()] ?? fix.accuracyM;
  return { ...fix, accuracyM, speedMps: isStanding ? null : fix.speedMps };
}

function deliverFixes(fixes: LocationFix[]): void {
  const lastFix = fixes.at(-1);
  if (!lastFix || locationAccessSetting.getState() !== 'granted') return;
  lastFixSetting.setState(lastFix, true);
  void fixHandler?.(fixes);
}

/** Moves the app's clock on by `durationMs`, and delivers the fixes up to then in one batch. */
export function advanceRide(durationMs: number, isStanding = isStandingSetting.getState()): void {
  if (durationMs > 0) clockOffsetSetting.setState((offsetMs) => offsetMs + durationMs);
  const dueCount = (simulatedClock.getNow() - lastFixAtMs) / (FIX_INTERVAL_SECONDS * SECOND_MS);
  deliverFixes(Array.from({ length: dueCount }, () => createFix(FIX_INTERVAL_SECONDS, isStanding)));
}

function stopUpdates(): void {
  clearInterval(tickTimer);
  isGpsRunningStore.setState(false);
}

function startUpdates(): void {
  stopUpdates();
  isGpsRunningStore.setState(true);
  lastFixAtMs = simulatedClock.getNow();
  deliverFixes([createFix(0, true)]);
  tickTimer = setInterval(
    () => advanceRide((rideRateSetting.getState() - 1) * TICK_INTERVAL_MS),
    TICK_INTERVAL_MS,
  );
}

function answerPrompt(permissionName: string): PermissionState {
  const answer = deniesPromptsSetting.getState() ? 'denied' : 'granted';
  logSystemAction(`Asked for ${permissionName}: ${answer}`);
  return answer;
}

export function createSimulatedLocationAdapter(): LocationAdapter {
  return {
    getAccess: async () => locationAccessSetting.getState(),
    async requestAccess() {
      locationAccessSetting.setState(answerPrompt('location'));
      return locationAccessSetting.getState();
    },
    getBackgroundPermission: async () => backgroundPermissionSetting.getState(),
    async requestBackgroundPermission() {
      backgroundPermissionSetting.setState(answerPrompt('background location'));
      return backgroundPermissionSetting.getState();
    },
    openLocationSettings: async () => logSystemAction('Opened the location services settings'),
    setFixHandler(handler) {
      fixHandler = handler;
    },
    startUpdates: async () => startUpdates(),
    stopUpdates: async () => stopUpdates(),
  };
}
