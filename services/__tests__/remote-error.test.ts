import { FirebaseError } from 'firebase/app';

import { awaitRemote, toRemoteError } from '@/services/remote-error';

describe('toRemoteError', () => {
  it.each([
    ['permission-denied', 'refused'],
    ['functions/invalid-argument', 'refused'],
    ['functions/unauthenticated', 'unauthenticated'],
    ['auth/user-token-expired', 'unauthenticated'],
    ['unknown', 'transient'],
    ['auth/network-request-failed', 'transient'],
    ['functions/internal', 'transient'],
    ['functions/resource-exhausted', 'transient'],
  ])('classifies %s as %s', (code, expectedKind) => {
    expect(toRemoteError(new FirebaseError(code, 'Failed.')).kind).toBe(expectedKind);
  });
});

describe('awaitRemote', () => {
  it('rejects a request that never settles as transient', async () => {
    const request = awaitRemote(new Promise(() => undefined), 1);

    await expect(request).rejects.toMatchObject({ code: 'deadline-exceeded', kind: 'transient' });
  });
});
