import { signOut } from 'firebase/auth';

import { adminFirestore } from '@/dev/emulator-admin';
import { createTestMember } from '@/dev/testing/fixtures';
import { HeadlessApp, waitForState } from '@/dev/testing/headless-app';

import { ALL_DATA, getPhoneData, signInWithData, UNSYNCED_DATA } from './session-fixtures';

let app: HeadlessApp;

beforeEach(() => {
  app = new HeadlessApp();
});
afterEach(() => app.close());

const getLogin = (): unknown => app.services.session.store.getState().login;

function unlinkMember(memberId: string): Promise<unknown> {
  return adminFirestore.doc(`members/${memberId}`).update({ authUid: null });
}

describe('sign-out', () => {
  it('clears the cache, documents and reminders, and keeps unsynced data', async () => {
    await signInWithData(app);

    await app.services.session.signOut();

    expect(await getPhoneData(app)).toEqual(UNSYNCED_DATA);
  });

  it('leaves no cache entry if the app is killed as soon as the login is removed', async () => {
    await signInWithData(app);
    let keysAtRemoval: string[] | undefined;
    app.services.session.store.subscribe(() => {
      keysAtRemoval ??= [...app.storage.values.keys()];
    });

    await app.services.session.signOut();

    expect(keysAtRemoval?.filter((key) => key.includes('/cache/'))).toEqual([]);
  });

  it('lasts across a restart', async () => {
    await signInWithData(app);
    await app.services.session.signOut();

    await app.restart();

    expect(getLogin()).toBeNull();
  });
});

describe('a null Firebase user', () => {
  it('asks for the password and clears nothing', async () => {
    await signInWithData(app);

    await signOut(app.services.adapters.firebase.auth);
    await waitForState(app.services.session.store, (state) => state.needsPassword);

    expect(await getPhoneData(app)).toEqual(ALL_DATA);
  });

  it('keeps the stored login at launch', async () => {
    const { account, member } = await signInWithData(app);

    await app.restart();
    await waitForState(app.services.session.store, (state) => state.needsPassword);

    expect(getLogin()).toEqual({ uid: account.uid, email: account.email, memberId: member.id });
  });

  it('clears the server copies once another account signs in', async () => {
    await signInWithData(app);
    await app.restart();

    await app.services.session.signIn((await createTestMember()).account);

    expect(await getPhoneData(app)).toEqual(UNSYNCED_DATA);
  });
});

describe('the link', () => {
  it('ends, and keeps only unsynced data, when the office unlinks the member', async () => {
    const { member } = await signInWithData(app);
    await unlinkMember(member.id);

    await app.services.session.refreshLink();

    expect(getLogin()).toMatchObject({ memberId: null });
    expect(await getPhoneData(app)).toEqual(UNSYNCED_DATA);
  });

  it('is ignored at sign-in if the accounts document is stale', async () => {
    const { account, member } = await createTestMember();
    await unlinkMember(member.id);

    await app.services.session.signIn(account);

    expect(getLogin()).toMatchObject({ uid: account.uid, memberId: null });
  });

  it('stays when it cannot be checked', async () => {
    const { member } = await signInWithData(app);
    await unlinkMember(member.id);
    await app.restart();

    await expect(app.services.session.refreshLink()).rejects.toMatchObject({
      kind: 'unauthenticated',
    });

    expect(await getPhoneData(app)).toEqual(ALL_DATA);
  });
});
