import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';

import type { IsoDate } from '@/domain/dates';

import type { FileAdapter, PdfViewProps } from './document-adapters';
import type { LocationAdapter, RouteMapProps, SharingAdapter } from './ride-adapters';

export type Unsubscribe = () => void;
export type PermissionState = 'undetermined' | 'denied' | 'granted';

export interface AssociationConfig {
  appVersion: string;
  officeEmail: string;
  officePhone: string;
  privacyUrl: string;
  imprintUrl: string;
}

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface Clock {
  /** Returns epoch milliseconds. */
  getNow(): number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkAdapter {
  /** Calls `listener` with the current state, and then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type HapticKind = 'impact' | 'success' | 'error';

export interface DeviceAdapter {
  /** Returns the phone's BCP 47 language tags in order of preference. */
  getLanguageTags(): string[];
  createUuid(): string;
  copyText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  playHaptic(kind: HapticKind): void;
  /** Sets the colour scheme of system UI such as the keyboard; `null` follows the phone. */
  setColorScheme(colorScheme: 'light' | 'dark' | null): void;
  hideSplashScreen(): void;
}

export interface AllDayEvent {
  title: string;
  location: string;
  notes: string;
  startDate: IsoDate;
  /** Inclusive. */
  endDate: IsoDate;
}

export interface CalendarAdapter {
  /** Opens the system's event editor. Android cannot report the outcome and returns `unknown`. */
  addAllDayEvent(event: AllDayEvent): Promise<'saved' | 'cancelled' | 'denied' | 'unknown'>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  triggerAtMs: number;
  /** The route that a tap opens. */
  path: string;
}

export interface NotificationAdapter {
  getPermission(): Promise<PermissionState>;
  /** `channelName` labels the notifications in Android's settings. */
  requestPermission(channelName: string): Promise<PermissionState>;
  getScheduled(): Promise<LocalNotification[]>;
  /** Replaces a scheduled notification that has the same id. */
  schedule(notification: LocalNotification, channelName: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes the delivered notifications from the tray. */
  dismissDelivered(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps(listener: (path: string) => void): Unsubscribe;
}

/** The picker is visible while it is mounted: as a dialog on Android, inline on iOS. */
export interface DatePickerProps {
  value: IsoDate;
  minimumDate: IsoDate;
  maximumDate: IsoDate;
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange(date: IsoDate): void;
  /** Called when a dialog has closed, after `onChange` if a date was chosen. */
  onClose(): void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Adapters {
  config: AssociationConfig;
  firebase: FirebaseClients;
  clock: Clock;
  storage: KeyValueStorage;
  network: NetworkAdapter;
  device: DeviceAdapter;
  calendar: CalendarAdapter;
  notifications: NotificationAdapter;
  location: LocationAdapter;
  sharing: SharingAdapter;
  files: FileAdapter;
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  /** `null` without a Google Maps key; the app then draws the route without a map. */
  RouteMap: ComponentType<RouteMapProps> | null;
}
