import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeSharing } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const GPX_FILE = { fileName: 'ride.gpx', mimeType: 'application/gpx+xml', text: '<gpx/>' };

it('shares a file in the cache directory with its MIME type', async () => {
  await nativeSharing.shareTextFile(GPX_FILE);
  expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, 'ride.gpx').uri, {
    mimeType: 'application/gpx+xml',
  });
});

it('leaves the latest text readable for the receiving app', async () => {
  await nativeSharing.shareTextFile({ ...GPX_FILE, text: '<gpx>earlier export</gpx>' });
  await nativeSharing.shareTextFile(GPX_FILE);
  expect(await new File(Paths.cache, 'ride.gpx').text()).toBe('<gpx/>');
});

it('rejects when the share sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share request is active'));
  await expect(nativeSharing.shareTextFile(GPX_FILE)).rejects.toThrow('Another share request');
});
