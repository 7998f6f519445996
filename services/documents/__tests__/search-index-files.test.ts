import { ACCOUNT, createRulebook, LibraryHarness } from '@/dev/testing/document-library';

let harness: LibraryHarness;
beforeEach(() => {
  harness = new LibraryHarness();
  jest.spyOn(console, 'warn').mockImplementation();
});

const rulebook = createRulebook('1');

async function readPageTexts(): Promise<string[]> {
  const index = await harness.library.searchIndexes.readIndex(harness.getStored());
  return index.map(({ text }) => text);
}

it('stores the page text with the download', async () => {
  harness.publishPageText(rulebook, ['Bits', 'Saddles']);
  await harness.downloadDocument(rulebook);

  await harness.relaunchApp();

  expect(await readPageTexts()).toEqual(['Bits', 'Saddles']);
});

it('joins a page that spans chunks', async () => {
  harness.publishPageText(rulebook, ['Bits', 'a'.repeat(600_000), 'Saddles']);

  await harness.downloadDocument(rulebook);

  expect((await readPageTexts()).map((text) => text.length)).toEqual([4, 600_000, 7]);
});

it('stores the PDF when the text request fails', async () => {
  harness.backend.getRecord = () => Promise.reject(new Error('Offline'));

  await harness.downloadDocument(rulebook);

  expect(harness.getStored().textStatus).toBe('pending');
});

it('adds text that was not ready at download time', async () => {
  harness.pageText.set('status', { version: '1', state: 'indexing' });
  await harness.downloadDocument(rulebook);
  harness.publishPageText(rulebook, ['Bits']);

  await harness.library.searchIndexes.fetchIndex(harness.getStored(), harness.backend);

  expect(await readPageTexts()).toEqual(['Bits']);
});

it('does not pair a new PDF with the text of the previous version', async () => {
  harness.publishPageText(rulebook, ['Old']);
  await harness.downloadDocument(rulebook);

  await harness.downloadDocument(createRulebook('2'));

  expect(harness.getStored().textStatus).toBe('pending');
  expect(harness.getFileExtensions()).toEqual(['.pdf']);
});

it('does not use text that was extracted from a file of another size', async () => {
  harness.publishPageText({ ...rulebook, sizeBytes: 999 }, ['Other file']);

  await harness.downloadDocument(rulebook);

  expect(harness.getStored().textStatus).toBe('failed');
});

it('marks a scan as having no text', async () => {
  harness.publishPageText(rulebook, ['', '']);

  await harness.downloadDocument(rulebook);

  expect(harness.getStored().textStatus).toBe('no-text');
});

it.each([
  ['too-many-pages', 'too-many-pages'],
  ['encrypted', 'failed'],
])('reports the server failure %s as %s', async (failure, textStatus) => {
  harness.pageText.set('status', { version: '1', state: 'failed', failure, message: '' });

  await harness.downloadDocument(rulebook);

  expect(harness.getStored().textStatus).toBe(textStatus);
});

it('marks an unreadable index as pending', async () => {
  harness.publishPageText(rulebook, ['Bits']);
  await harness.downloadDocument(rulebook);
  await harness.files.writeText(`${harness.getStored().fileStem}.json`, '[{"te');

  await expect(readPageTexts()).rejects.toThrow('JSON');

  expect(harness.getStored().textStatus).toBe('pending');
});

it('discards text that arrives after its document was removed', async () => {
  await harness.downloadDocument(rulebook);
  const stored = harness.getStored();
  await harness.library.removeDocument(stored, ACCOUNT);
  harness.publishPageText(rulebook, ['Bits']);

  await harness.library.searchIndexes.fetchIndex(stored, harness.backend);

  expect([...harness.files.contents, ...harness.storage.values]).toEqual([]);
});
