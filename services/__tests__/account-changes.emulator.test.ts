import { adminAuth } from '@/dev/emulator-admin';
import { createSignedInClients } from '@/dev/testing/clients';
import { openEmailChangeLink } from '@/dev/testing/email-links';
import { createTestAccount, type TestAccount } from '@/dev/testing/fixtures';
import { HeadlessApp, waitForState } from '@/dev/testing/headless-app';
import { isCredentialRejected } from '@/services/account/login-requests';
import type { Session } from '@/services/session';

import { ALL_DATA, getPhoneData, signInWithData, UNSYNCED_DATA } from './session-fixtures';

const NEW_PASSWORD = 'a new long password';
const nodeFetch = globalThis.fetch;

let app: HeadlessApp;

beforeEach(() => {
  app = new HeadlessApp();
});
afterEach(() => {
  app.close();
  jest.restoreAllMocks();
});

const getSession = (): Session => app.services.session;
const getStoredKeys = (): string[] => [...app.storage.values.keys()];

async function signInUnclaimed(): Promise<TestAccount> {
  const account = await createTestAccount();
  await getSession().signIn(account);
  return account;
}

async function hasLogin({ uid }: TestAccount): Promise<boolean> {
  return (await adminAuth.getUsers([{ uid }])).users.length > 0;
}

/** Starts a deletion whose call to `deleteAccount` loses its request or its response. */
async function interruptDeletion(
  account: TestAccount,
  lost: 'request' | 'response',
): Promise<void> {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    if (!String(url).endsWith('/deleteAccount')) return nodeFetch(url, init);
    if (lost === 'response') await nodeFetch(url, init);
    throw new TypeError('fetch failed');
  });
  await expect(getSession().deleteAccount(account.password)).rejects.toMatchObject({
    kind: 'transient',
  });
  fetchSpy.mockRestore();
}

describe('changePassword', () => {
  it('makes the new password valid', async () => {
    const account = await signInUnclaimed();

    await getSession().changePassword({ password: account.password, newPassword: NEW_PASSWORD });

    const { auth } = await createSignedInClients({ ...account, password: NEW_PASSWORD });
    expect(auth.currentUser?.uid).toBe(account.uid);
  });

  it('refuses a wrong current password and stays signed in', async () => {
    await signInUnclaimed();

    const change = getSession().changePassword({ password: 'wrong', newPassword: NEW_PASSWORD });

    expect(await change.catch(isCredentialRejected)).toBe(true);
    expect(getSession().store.getState().needsPassword).toBe(false);
  });

  it('signs in again if Firebase Auth had dropped the user', async () => {
    const { password } = await signInUnclaimed();
    await app.restart();
    await waitForState(getSession().store, (state) => state.needsPassword);

    await getSession().changePassword({ password, newPassword: NEW_PASSWORD });

    expect(getSession().store.getState().needsPassword).toBe(false);
  });
});

describe('requestEmailChange', () => {
  it('keeps the sign-in e-mail until the link is opened', async () => {
    const { email, password } = await signInUnclaimed();

    await getSession().requestEmailChange({ email: `new-${email}`, password }, 'en');
    await getSession().refreshEmail();

    expect(getSession().store.getState().login).toMatchObject({
      email,
      requestedEmail: `new-${email}`,
    });
  });

  it('stores the new e-mail once Firebase reports it', async () => {
    const { uid, email, password } = await signInUnclaimed();
    await getSession().requestEmailChange({ email: `new-${email}`, password }, 'en');
    await openEmailChangeLink(email);

    await getSession().refreshEmail();
    await app.restart();

    expect(getSession().store.getState().login).toEqual({
      uid,
      email: `new-${email}`,
      memberId: null,
    });
  });

  it('sends no link for a wrong password', async () => {
    const { email } = await signInUnclaimed();

    const change = getSession().requestEmailChange(
      { email: `new-${email}`, password: 'wrong' },
      'en',
    );

    expect(await change.catch(isCredentialRejected)).toBe(true);
    await expect(openEmailChangeLink(email)).rejects.toThrow('has no e-mail change link');
  });
});

describe('deleteAccount', () => {
  it('leaves nothing of the account on the phone', async () => {
    const { account } = await signInWithData(app);

    await getSession().deleteAccount(account.password);

    expect(getStoredKeys()).toEqual([]);
    expect(Object.values(await getPhoneData(app))).not.toContain(true);
  });

  it('lets a new account claim the membership', async () => {
    const { account, member } = await signInWithData(app);
    await getSession().deleteAccount(account.password);

    await getSession().createAccount(account);
    await getSession().claimMembership({ memberNo: member.memberNo, birthDate: member.birthDate });

    expect(getSession().store.getState().login?.memberId).toBe(member.id);
  });

  it('deletes an account that has claimed no membership', async () => {
    const account = await signInUnclaimed();

    await getSession().deleteAccount(account.password);

    expect(await hasLogin(account)).toBe(false);
  });

  it('deletes nothing for a wrong password, even if Firebase Auth had dropped the user', async () => {
    await signInWithData(app);
    await app.restart();

    expect(await getSession().deleteAccount('wrong').catch(isCredentialRejected)).toBe(true);

    expect(await getPhoneData(app)).toEqual(ALL_DATA);
  });

  it('can be repeated after a lost request', async () => {
    const { account } = await signInWithData(app);
    await interruptDeletion(account, 'request');

    await getSession().deleteAccount(account.password);

    expect(await hasLogin(account)).toBe(false);
  });

  it('still checks the password after a lost request', async () => {
    const { account } = await signInWithData(app);
    await interruptDeletion(account, 'request');

    expect(await getSession().deleteAccount('wrong').catch(isCredentialRejected)).toBe(true);

    expect(await getPhoneData(app)).toEqual(ALL_DATA);
  });

  it('still checks the password after a lost request and a dropped user', async () => {
    const { account } = await signInWithData(app);
    await interruptDeletion(account, 'request');
    await app.restart();

    expect(await getSession().deleteAccount('wrong').catch(isCredentialRejected)).toBe(true);
    expect(await getPhoneData(app)).toEqual(ALL_DATA);
  });

  it('keeps unsynced data at sign-out after a lost request and a dropped user', async () => {
    const { account } = await signInWithData(app);
    await interruptDeletion(account, 'request');
    await app.restart();
    await waitForState(getSession().store, (state) => state.needsPassword);

    await getSession().signOut();

    expect(await getPhoneData(app)).toEqual(UNSYNCED_DATA);
  });

  it.each<[string, () => Promise<void> | void]>([
    ['at once', () => undefined],
    ['after a restart', () => app.restart()],
    ['after the app has noticed the missing link', () => getSession().refreshLink()],
  ])('finishes after a lost response, %s', async (_name, continueApp) => {
    const { account } = await signInWithData(app);
    await interruptDeletion(account, 'response');
    await continueApp();

    await getSession().deleteAccount(account.password);

    expect(getStoredKeys()).toEqual([]);
  });

  it('finishes at sign-out after a lost response', async () => {
    const { account } = await signInWithData(app);
    await interruptDeletion(account, 'response');
    await getSession().refreshLink();

    await getSession().signOut();

    expect(getStoredKeys()).toEqual([]);
  });

  it('keeps the unsynced data of another account on the phone', async () => {
    await signInWithData(app);
    await getSession().signOut();
    const account = await signInUnclaimed();

    await getSession().deleteAccount(account.password);

    expect((await getPhoneData(app)).unsynced).toBe(true);
  });
});
