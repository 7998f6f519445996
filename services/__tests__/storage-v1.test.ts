import { HeadlessApp, waitForState } from '@/dev/testing/headless-app';
import { getHorsesResource } from '@/services/animals/horses-resource';
import { getMemberResource } from '@/services/member-resource';
import type { MemberServices } from '@/services/member-services';

import phone from './storage-v1.json';

let app: HeadlessApp;
let member: MemberServices;

beforeEach(async () => {
  app = new HeadlessApp();
  // The first process has read the empty storage by the time it reports that it is loaded.
  await waitForState(app.services.session.store, ({ isLoaded }) => isLoaded);
  Object.entries(phone.values).forEach(([key, value]) => app.storage.values.set(key, value));
  for (const [fileName, text] of Object.entries(phone.files)) {
    await app.files.writeText(fileName, text);
  }
  await app.restart();
  member = app.getMemberServices();
});

afterEach(() => app.close());

describe('storage in format version 1', () => {
  it('opens the preferences', () => {
    expect(app.services.preferences.store.getState().value).toMatchObject({
      language: 'de',
      theme: 'light',
    });
  });

  it('opens the cached member', async () => {
    expect(await member.cache.getCachedData(getMemberResource(member))).toMatchObject({
      lastName: 'Brandt',
    });
  });

  it('opens the cached horses', async () => {
    expect(await member.cache.getCachedData(getHorsesResource(member))).toMatchObject([
      { name: 'Dakota' },
    ]);
  });

  it('opens the pending edits in order', async () => {
    const { items } = await member.editQueue.pendingEdits.getState();

    expect(items.map(({ edit }) => edit.kind)).toEqual(['profile', 'vaccination', 'rideUpload']);
  });

  it('opens the notices', async () => {
    expect((await member.editQueue.notices.getState()).items).toMatchObject([
      { reason: 'conflict', edit: { after: { notes: 'Farrier on Monday' } } },
    ]);
  });

  it('opens the drafts', async () => {
    expect((await member.entryDrafts.getState()).items).toMatchObject([
      { horseName: 'Dakota', classes: [{ feeCents: 2500 }] },
    ]);
  });

  it('opens the followed tournaments', async () => {
    const { store } = member.followedTournamentIds;
    await waitForState(store, ({ isLoaded }) => isLoaded);

    expect(store.getState().value).toHaveLength(1);
  });

  it('opens the local rides', async () => {
    expect((await member.rides.localRides.getState()).items).toMatchObject([
      { notes: 'Along the Dhünn', bonusMinutes: 20 },
    ]);
  });

  it('opens the unfinished recording', async () => {
    const { recorder } = app.services;
    await recorder.setAccount(member.account);

    expect(recorder.liveStore.getState()).toMatchObject({ movingSeconds: 300 });
  });

  it('opens the downloads with their bookmarks', async () => {
    const { repository } = app.services.documents;
    await repository.load();

    expect(repository.getRecords()).toMatchObject([{ bookmarkedPageNumbers: [2] }]);
  });

  it('opens the page text of a download', async () => {
    const { repository, searchIndexes } = app.services.documents;
    await repository.load();
    const indexes = await Promise.all(
      repository.getRecords().map((stored) => searchIndexes.readIndex(stored)),
    );

    expect(JSON.stringify(indexes)).toContain('deadline');
  });
});
