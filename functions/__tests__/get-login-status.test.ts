import { adminAuth } from '@/dev/emulator-admin';
import { createSignedOutClients } from '@/dev/testing/clients';
import { createTestAccount } from '@/dev/testing/fixtures';
import { loginStatusSchema, type LoginStatus } from '@/domain/login-status';
import { BackendClient } from '@/services/backend-client';

function callSignedOut(uid: string): Promise<LoginStatus> {
  const backend = new BackendClient(createSignedOutClients(), null);
  return backend.callFunction('getLoginStatus', { uid }, loginStatusSchema.strict());
}

it('reports an existing login, and nothing about it', async () => {
  const { uid } = await createTestAccount();

  expect(await callSignedOut(uid)).toEqual({ isDeleted: false });
});

it('reports a deleted login', async () => {
  const { uid } = await createTestAccount();
  await adminAuth.deleteUser(uid);

  expect(await callSignedOut(uid)).toEqual({ isDeleted: true });
});

it('refuses an e-mail address as the uid', async () => {
  await expect(callSignedOut('lena@example.org')).rejects.toMatchObject({
    code: 'invalid-argument',
    details: { field: 'uid' },
  });
});
