import { httpsCallable } from 'firebase/functions';
import { z } from 'zod';

import { adminAuth } from '@/dev/emulator-admin';
import { createSignedInBackend, createSignedOutClients } from '@/dev/testing/clients';
import {
  createTestAccount,
  createTestTournament,
  createUnclaimedMember,
} from '@/dev/testing/fixtures';
import { claimResultSchema } from '@/domain/claim';
import { submitEntryResultSchema, withdrawEntryResultSchema } from '@/domain/entry';

import { buildEntryInput, createTestEntrant } from './entry-fixtures';

// These tests call the built functions through the Functions emulator, with the app's client.

it.each(['claimMembership', 'submitEntry', 'withdrawEntry', 'deleteAccount'])(
  '%s refuses a signed-out caller',
  async (name) => {
    const callable = httpsCallable(createSignedOutClients().functions, name);

    await expect(callable({})).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  },
);

it('claimMembership returns the member id', async () => {
  const { id, memberNo, birthDate } = await createUnclaimedMember();
  const backend = await createSignedInBackend(await createTestAccount());

  const request = backend.callFunction(
    'claimMembership',
    { memberNo, birthDate },
    claimResultSchema,
  );

  expect(await request).toEqual({ memberId: id });
});

it('withdrawEntry takes the entry id that submitEntry returns', async () => {
  const { tournament, trail } = await createTestTournament();
  const { account, horse } = await createTestEntrant();
  const backend = await createSignedInBackend(account);
  const input = buildEntryInput(tournament.id, horse, [trail]);
  const { entry } = await backend.callFunction('submitEntry', input, submitEntryResultSchema);

  const request = backend.callFunction(
    'withdrawEntry',
    { entryId: entry.id },
    withdrawEntryResultSchema,
  );

  expect(await request).toEqual({ status: 'withdrawn' });
});

it('deleteAccount accepts the token of a new sign-in', async () => {
  const account = await createTestAccount();
  const backend = await createSignedInBackend(account);

  await backend.callFunction('deleteAccount', null, z.object({}));

  await expect(adminAuth.getUser(account.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});
