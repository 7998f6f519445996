import {
  ACCOUNT,
  createPdfContent,
  createRulebook,
  LibraryHarness,
} from '@/dev/testing/document-library';

import { getDownloadKey } from '../document-library';
import { IDLE_TIMEOUT_MS } from '../pdf-download';

let harness: LibraryHarness;
beforeEach(() => {
  harness = new LibraryHarness();
  jest.spyOn(console, 'warn').mockImplementation();
});

describe('a first download', () => {
  it('opens offline after the document directory has moved', async () => {
    await harness.downloadDocument(createRulebook('1'));
    harness.files.directoryUri = 'file:///new-container/';
    harness.files.fetchFile = () => Promise.reject(new Error('Offline'));

    await harness.relaunchApp();

    expect(await harness.readStoredPdf()).toContain('version 1');
  });

  it('accepts a file with 20 kB of padding after its trailer', async () => {
    const content = createPdfContent('1') + '\0'.repeat(20_000);
    harness.files.fetchFile = async () => new Response(content);

    await harness.downloadDocument(createRulebook('1'));

    expect(await harness.readStoredPdf()).toContain('version 1');
  });

  it('runs once when it is started twice', async () => {
    const fetchFile = jest.spyOn(harness.files, 'fetchFile');
    const rulebook = createRulebook('1');

    await Promise.all([harness.downloadDocument(rulebook), harness.downloadDocument(rulebook)]);

    expect(fetchFile).toHaveBeenCalledTimes(1);
  });

  it('is refused without a request above the size limit', async () => {
    const fetchFile = jest.spyOn(harness.files, 'fetchFile');

    await harness.downloadDocument(createRulebook('1', { sizeBytes: 100_000_001 }));

    expect(harness.getDownloadState()).toEqual({ status: 'failed', failure: 'too-large' });
    expect(fetchFile).not.toHaveBeenCalled();
  });
});

describe('an update', () => {
  beforeEach(() => harness.downloadDocument(createRulebook('1')));

  it('is offered when the version differs', () => {
    expect(harness.getList(ACCOUNT, [createRulebook('2')])).toMatchObject([{ hasUpdate: true }]);
  });

  it('replaces the file and the date together', async () => {
    await harness.downloadDocument(createRulebook('2'));

    expect(harness.getStored().document.publishedAt).toBe('2022-01-01');
    expect(await harness.readStoredPdf()).toContain('version 2');
    expect(harness.getFileExtensions()).toEqual(['.pdf']);
  });

  const withLength = (length: number): Response =>
    new Response(createPdfContent('2'), { headers: { 'content-length': String(length) } });

  it.each([
    ['a captive portal', 'invalid-file', () => new Response('<html>Log in</html>')],
    ['a truncated PDF', 'invalid-file', () => new Response(createPdfContent('2').slice(0, 20))],
    ['an empty response', 'invalid-file', () => new Response('')],
    ['fewer bytes than announced', 'invalid-file', () => withLength(5_000)],
    ['an announced size above the limit', 'too-large', () => withLength(100_000_001)],
    ['HTTP 503', 'network', () => new Response('', { status: 503 })],
  ])('keeps only the stored version after %s', async (_description, failure, createResponse) => {
    harness.files.fetchFile = async () => createResponse();

    await harness.downloadDocument(createRulebook('2'));

    expect(harness.getDownloadState()).toEqual({ status: 'failed', failure });
    expect(await harness.readStoredPdf()).toContain('version 1');
    expect(harness.getFileExtensions()).toEqual(['.pdf']);
  });

  it('keeps only the stored version when the record cannot be written', async () => {
    harness.storage.isFull = true;

    await harness.downloadDocument(createRulebook('2'));

    expect(harness.getDownloadState()).toEqual({ status: 'failed', failure: 'storage' });
    expect(await harness.readStoredPdf()).toContain('version 1');
    expect(harness.getFileExtensions()).toEqual(['.pdf']);
  });

  it('succeeds on a retry', async () => {
    harness.files.fetchFile = () => Promise.reject(new Error('Offline'));
    await harness.downloadDocument(createRulebook('2'));
    harness.restoreWebServer();

    await harness.downloadDocument(createRulebook('2'));

    expect(harness.getDownloadState()).toBeUndefined();
    expect(await harness.readStoredPdf()).toContain('version 2');
  });

  describe('that stalls', () => {
    let download: Promise<void>;
    beforeEach(async () => {
      jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
      const stall = harness.stallDownloads();
      download = harness.downloadDocument(createRulebook('2', { sizeBytes: 800 }));
      await stall;
    });
    afterEach(() => jest.useRealTimers());

    it('reports progress against the listed size if the server gives none', () => {
      expect(harness.getDownloadState()).toMatchObject({ receivedBytes: 8, totalBytes: 800 });
    });

    it('fails after the idle timeout', async () => {
      jest.advanceTimersByTime(IDLE_TIMEOUT_MS);
      await download;

      expect(harness.getDownloadState()).toEqual({ status: 'failed', failure: 'network' });
    });

    it('leaves no failure and no partial file when it is cancelled', async () => {
      harness.library.cancelDownload(getDownloadKey('rulebook', ACCOUNT));
      await download;

      expect(harness.getDownloadState()).toBeUndefined();
      expect(harness.getFileExtensions()).toEqual(['.pdf']);
    });

    it('leaves the old version and no partial file when the app is killed', async () => {
      expect(harness.getFileExtensions()).toEqual(['.pdf', '.pdf.part']);

      await harness.relaunchApp();

      expect(await harness.readStoredPdf()).toContain('version 1');
      expect(harness.getFileExtensions()).toEqual(['.pdf']);
    });
  });

  it('leaves only the old version when the app is killed just before the commit', async () => {
    await new Promise<void>((resolve) => {
      harness.storage.setItem = () => new Promise(() => resolve());
      void harness.downloadDocument(createRulebook('2'));
    });

    await harness.relaunchApp();

    expect(await harness.readStoredPdf()).toContain('version 1');
    expect(harness.getFileExtensions()).toEqual(['.pdf']);
  });
});
