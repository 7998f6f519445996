import { randomUUID } from 'node:crypto';

import { useEffect, useImperativeHandle, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { createInMemoryNotifications } from '@/dev/in-memory-notifications';
import { SAMPLE_ASSOCIATION } from '@/dev/sample-association';
import type { Adapters, DatePickerProps } from '@/types/adapters';
import type { PdfViewProps } from '@/types/document-adapters';

import { createSignedOutClients } from './clients';
import { connectivity } from './connectivity';
import { createFakeLocationAdapter } from './fake-location-adapter';
import { createInMemoryFiles } from './in-memory-files';
import { createInMemoryStorage } from './in-memory-storage';

const FAKE_PDF_PAGE_COUNT = 24;

function FakeDatePicker({ value, onChange }: DatePickerProps): ReactNode {
  return <TextInput aria-label="Date picker" value={value} onChangeText={onChange} />;
}

function FakePdfView({ ref, onLoad, onPageChange }: PdfViewProps): ReactNode {
  useImperativeHandle(ref, () => ({ goToPage: onPageChange }));
  useEffect(() => onLoad(FAKE_PDF_PAGE_COUNT), [onLoad]);
  return <View testID="pdf-view" />;
}

export interface TestAdapters extends Adapters {
  storage: ReturnType<typeof createInMemoryStorage>;
  files: ReturnType<typeof createInMemoryFiles>;
  location: ReturnType<typeof createFakeLocationAdapter>;
  notifications: ReturnType<typeof createInMemoryNotifications>;
  /** Sets the connectivity signal. While it is false, every `fetch` also fails. */
  setOnline(isOnline: boolean): void;
  advanceClock(durationMs: number): void;
}

/** Returns stand-ins for the phone, with Firebase clients that reach the emulators. */
export function createTestAdapters(): TestAdapters {
  connectivity.setState(true);
  // Otherwise the explanation of reminders would open in every test that saves something.
  const notifications = createInMemoryNotifications();
  notifications.store.setState({ permission: 'granted' });
  let clockOffsetMs = 0;

  return {
    config: { ...SAMPLE_ASSOCIATION, appVersion: '1.2.3' },
    firebase: createSignedOutClients(),
    clock: { getNow: () => Date.now() + clockOffsetMs },
    storage: createInMemoryStorage(),
    network: {
      subscribe(listener) {
        listener(connectivity.getState());
        return connectivity.subscribe(listener);
      },
    },
    device: {
      getLanguageTags: jest.fn(() => ['en-GB']),
      createUuid: randomUUID,
      copyText: jest.fn(async () => undefined),
      openUrl: jest.fn(async () => undefined),
      openAppSettings: jest.fn(async () => undefined),
      playHaptic: jest.fn(),
      setColorScheme: jest.fn(),
      hideSplashScreen: jest.fn(),
    },
    calendar: { addAllDayEvent: jest.fn(async () => 'saved' as const) },
    notifications,
    location: createFakeLocationAdapter(),
    sharing: { shareTextFile: jest.fn(async () => undefined) },
    files: createInMemoryFiles(),
    DatePicker: FakeDatePicker,
    PdfView: FakePdfView,
    RouteMap: null,
    setOnline: (isOnline) => connectivity.setState(isOnline),
    advanceClock: (durationMs) => void (clockOffsetMs += durationMs),
  };
}
