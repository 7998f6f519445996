import type { Firestore } from 'firebase/firestore/lite';

import { adminFirestore } from '@/dev/emulator-admin';
import { createSignedInBackend } from '@/dev/testing/clients';
import { createTestMember } from '@/dev/testing/fixtures';
import { memberSchema } from '@/domain/member';
import { compareAndWrite } from '@/services/edits/compare-and-write';
import { RemoteError } from '@/services/remote-error';

it('writes nothing when the transaction’s read arrives after the timeout', async () => {
  const { account, member } = await createTestMember();
  const path = `members/${member.id}`;
  const backend = await createSignedInBackend(account);
  const runRequest = backend.runRequest.bind(backend);
  let lateRequest: Promise<unknown> = Promise.resolve();
  jest
    .spyOn(backend, 'runRequest')
    .mockImplementation((request: (firestore: Firestore) => Promise<unknown>) => {
      lateRequest = runRequest(request);
      return Promise.reject(new RemoteError('deadline-exceeded', 'No response.'));
    });
  const change = { path, schema: memberSchema, before: member, after: { ...member, zip: '50667' } };

  await expect(compareAndWrite(backend, change)).rejects.toThrow('No response.');
  await Promise.allSettled([lateRequest]);

  expect((await adminFirestore.doc(path).get()).get('zip')).toBe('42929');
});
