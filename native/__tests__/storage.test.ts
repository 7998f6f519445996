import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeStorage } from '../storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('returns null for a key that was never written', async () => {
  expect(await nativeStorage.getItem('missing')).toBeNull();
});

it('removes only the given keys', async () => {
  await nativeStorage.setItem('first', '1');
  await nativeStorage.setItem('second', '2');
  await nativeStorage.multiRemove(['first']);
  expect(await nativeStorage.getAllKeys()).toEqual(['second']);
});

it('rejects on a read error instead of returning null', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Row too big'));
  await expect(nativeStorage.getItem('ride')).rejects.toThrow('Row too big');
});
