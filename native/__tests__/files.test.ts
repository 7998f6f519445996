import { Directory, File } from 'expo-file-system';

import { nativeFiles } from '../files';

// The library's JavaScript runs on the in-memory native module that it ships for Jest.

const URL = 'https://files.example.org/rulebook.pdf';

function mockDownload(): jest.SpiedFunction<typeof File.downloadFileAsync> {
  return jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file) => file as File);
}

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all((await nativeFiles.listFileNames()).map(nativeFiles.remove));
});

it('lists no files at first launch', async () => {
  expect(await nativeFiles.listFileNames()).toEqual([]);
});

it('reads the text that it wrote', async () => {
  await nativeFiles.writeText('pages.json', 'Maßgabe');
  expect(await nativeFiles.readText('pages.json')).toBe('Maßgabe');
});

it('lists files and no directories', async () => {
  await nativeFiles.writeText('rulebook.pdf', '%PDF');
  new Directory(nativeFiles.getUri('nested')).create();
  expect(await nativeFiles.listFileNames()).toEqual(['rulebook.pdf']);
});

it('returns the size of a file', async () => {
  await nativeFiles.writeText('rulebook.pdf', '%PDF-1.7');
  expect(await nativeFiles.getSizeBytes('rulebook.pdf')).toBe(8);
});

it('returns null as the size of a missing file', async () => {
  expect(await nativeFiles.getSizeBytes('missing.pdf')).toBeNull();
});

it('reads a byte range', async () => {
  await nativeFiles.writeText('rulebook.pdf', '%PDF-1.7');
  expect([...(await nativeFiles.readBytes('rulebook.pdf', 1, 3))]).toEqual([80, 68, 70]);
});

it('closes the read-only handle when a read fails', async () => {
  const close = jest.fn();
  const readBytes = jest.fn(() => {
    throw new Error('Read failed');
  });
  const open = jest
    .spyOn(File.prototype, 'open')
    .mockReturnValue({ close, readBytes, writeBytes: jest.fn(), offset: 0, size: 8 });
  await expect(nativeFiles.readBytes('rulebook.pdf', 0, 4)).rejects.toThrow('Read failed');
  expect(open).toHaveBeenCalledWith('r');
  expect(close).toHaveBeenCalledTimes(1);
});

it('moves a file to its new name', async () => {
  await nativeFiles.writeText('rulebook.part', '%PDF');
  await nativeFiles.move('rulebook.part', 'rulebook.pdf');
  expect(await nativeFiles.listFileNames()).toEqual(['rulebook.pdf']);
});

it('does not move onto an existing file', async () => {
  await nativeFiles.writeText('rulebook.part', 'new');
  await nativeFiles.writeText('rulebook.pdf', 'old');
  await expect(nativeFiles.move('rulebook.part', 'rulebook.pdf')).rejects.toThrow();
  expect(await nativeFiles.readText('rulebook.pdf')).toBe('old');
});

it('ignores the removal of a missing file', async () => {
  await expect(nativeFiles.remove('missing.pdf')).resolves.toBeUndefined();
});

it('downloads over a partial file, with the abort signal', async () => {
  const download = mockDownload();
  const { signal } = new AbortController();
  await nativeFiles.download(URL, 'rulebook.part', { signal, onProgress: jest.fn() });
  const [url, file, options] = download.mock.lastCall ?? [];
  expect([url, file?.uri]).toEqual([URL, nativeFiles.getUri('rulebook.part')]);
  expect(options).toMatchObject({ signal, idempotent: true });
});

it.each([
  [900, 900],
  [-1, null],
])('reports a total of %s bytes as %s', async (totalBytes, expected) => {
  const download = mockDownload();
  const onProgress = jest.fn();
  await nativeFiles.download(URL, 'a.part', { signal: new AbortController().signal, onProgress });
  download.mock.lastCall?.[2]?.onProgress?.({ bytesWritten: 300, totalBytes });
  expect(onProgress).toHaveBeenCalledWith(300, expected);
});

it('rejects when the download fails', async () => {
  mockDownload().mockRejectedValue(new Error('response has status 404'));
  const options = { signal: new AbortController().signal, onProgress: jest.fn() };
  await expect(nativeFiles.download(URL, 'a.part', options)).rejects.toThrow('404');
});
