import type { Coordinate, LocationFix } from '@/domain/location-fix';

import type { PermissionState } from './adapters';

export type LocationAccess = PermissionState | 'approximate' | 'servicesOff';

export type LocationFixHandler = (fixes: LocationFix[]) => Promise<void>;

/** The text of Android's foreground service notification. */
export interface ServiceNotice {
  title: string;
  body: string;
}

export interface LocationAdapter {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  getBackgroundPermission(): Promise<PermissionState>;
  requestBackgroundPermission(): Promise<PermissionState>;
  /** Opens the system screen that can switch location services on. */
  openLocationSettings(): Promise<void>;
  /** Sets the receiver of every batch. It also runs when the process has no view mounted. */
  setFixHandler(handler: LocationFixHandler): void;
  startUpdates(serviceNotice: ServiceNotice): Promise<void>;
  /** Does nothing if updates are not running. */
  stopUpdates(): Promise<void>;
}

export interface SharingAdapter {
  /** Opens the share sheet with `text` as a file. */
  shareTextFile(file: { fileName: string; mimeType: string; text: string }): Promise<void>;
}

export interface RouteMapProps {
  segments: Coordinate[][];
  /** `follow` centres on the last coordinate, `fit` shows the route, `free` leaves the camera. */
  cameraMode: 'follow' | 'fit' | 'free';
  isInteractive: boolean;
  /** The area, in points, that other views cover. */
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  routeColor: string;
  onUserPan?(): void;
}
