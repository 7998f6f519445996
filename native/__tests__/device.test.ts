import { waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';

import { logWarning } from '@/utils/logger';

import { createDeviceAdapter } from '../device';

jest.mock('@/utils/logger');
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-AT' }, { languageTag: 'en-GB' }],
}));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('keeps the splash screen visible at start-up', () => {
  createDeviceAdapter();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it('hides the splash screen on request', () => {
  createDeviceAdapter().hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it('returns the language tags in order of preference', () => {
  expect(createDeviceAdapter().getLanguageTags()).toEqual(['de-AT', 'en-GB']);
});

it.each([
  [null, 'unspecified'],
  ['dark', 'dark'],
] as const)('sets the colour scheme %s as %s', (colorScheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  createDeviceAdapter().setColorScheme(colorScheme);
  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

it('rejects when the clipboard refuses the text', async () => {
  jest.mocked(Clipboard.setStringAsync).mockResolvedValueOnce(false);
  await expect(createDeviceAdapter().copyText('104382')).rejects.toThrow('returned false');
});

it('rejects when no app can open the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity found'));
  await expect(createDeviceAdapter().openUrl('tel:0221')).rejects.toThrow('No activity found');
});

it.each(['success', 'error'] as const)('plays the %s haptic', (kind) => {
  createDeviceAdapter().playHaptic(kind);
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(kind);
});

it('logs a failed haptic instead of rejecting', async () => {
  const error = new Error('No vibrator');
  jest.mocked(Haptics.impactAsync).mockRejectedValueOnce(error);
  createDeviceAdapter().playHaptic('impact');
  await waitFor(() => expect(logWarning).toHaveBeenCalledWith('Haptic impact failed', error));
});
