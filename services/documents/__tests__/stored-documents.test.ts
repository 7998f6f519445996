import { ACCOUNT, createRulebook, LibraryHarness } from '@/dev/testing/document-library';

let harness: LibraryHarness;
beforeEach(() => {
  harness = new LibraryHarness();
  jest.spyOn(console, 'warn').mockImplementation();
});

describe('a public document', () => {
  beforeEach(() => harness.downloadDocument(createRulebook('1')));

  it('stays listed after sign-out', async () => {
    await harness.library.removeAccountData(ACCOUNT);

    expect(harness.getList(null)).toMatchObject([{ document: { title: 'Rulebook' } }]);
  });

  it('is hidden from visitors once the office restricts it', async () => {
    await harness.library.updateOwners([createRulebook('1', { public: false })], ACCOUNT);

    expect(harness.getList(null)).toEqual([]);
  });

  it('is removed with its file and its record', async () => {
    await harness.library.removeDocument(harness.getStored(), ACCOUNT);

    expect([...harness.files.contents, ...harness.storage.values]).toEqual([]);
  });

  it('keeps its last page across a relaunch', async () => {
    await harness.library.saveLastPage(harness.getStored(), 14);

    await harness.relaunchApp();

    expect(harness.getStored().lastPageNumber).toBe(14);
  });

  it('toggles bookmarks and keeps them in page order', async () => {
    const stored = harness.getStored();

    await Promise.all([12, 7, 3, 7].map((page) => harness.library.toggleBookmark(stored, page)));

    expect(harness.getStored().bookmarkedPageNumbers).toEqual([3, 12]);
  });

  it('keeps its bookmarks through an update', async () => {
    await harness.library.toggleBookmark(harness.getStored(), 7);

    await harness.downloadDocument(createRulebook('2'));

    expect(harness.getStored().bookmarkedPageNumbers).toEqual([7]);
  });

  it('counts as not downloaded if its file is gone at launch', async () => {
    harness.files.contents.clear();

    await harness.relaunchApp();

    expect(harness.getList(ACCOUNT)).toEqual([]);
  });

  it('survives a launch at which storage cannot be read', async () => {
    jest.spyOn(harness.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
    await harness.relaunchApp();

    await harness.relaunchApp();

    expect(await harness.readStoredPdf()).toContain('version 1');
  });
});

describe('a members-only document', () => {
  const rulebook = createRulebook('1', { public: false });

  it.each([
    ['a visitor', null],
    ['another account', { uid: 'uid-b', memberId: 'member-b' }],
    ['the same account linked to another member', { uid: 'uid-a', memberId: 'member-b' }],
  ])('is hidden from %s', async (_description, account) => {
    await harness.downloadDocument(rulebook);

    expect(harness.getList(account)).toEqual([]);
  });

  it('is deleted at sign-out', async () => {
    await harness.downloadDocument(rulebook);

    await harness.library.removeAccountData(ACCOUNT);

    expect([...harness.files.contents, ...harness.storage.values]).toEqual([]);
  });

  it('is not stored when its download overlaps sign-out', async () => {
    const download = harness.downloadDocument(rulebook);

    await Promise.all([harness.library.removeAccountData(ACCOUNT), download]);

    expect([...harness.files.contents, ...harness.storage.values]).toEqual([]);
  });
});
