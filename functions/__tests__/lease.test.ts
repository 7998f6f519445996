import './in-process';

import { randomUUID } from 'node:crypto';

import { adminFirestore } from '@/dev/emulator-admin';
import { runWithLease } from '@/functions/src/lease';

it('runs parallel tasks one at a time', async () => {
  const leaseId = randomUUID();
  const events: string[] = [];
  async function runTask(): Promise<void> {
    events.push('start');
    await adminFirestore.doc(`leases/${leaseId}`).get();
    events.push('end');
  }

  await Promise.all([1, 2, 3].map(() => runWithLease(leaseId, runTask)));

  expect(events).toEqual(['start', 'end', 'start', 'end', 'start', 'end']);
});

it('releases the lease when the task fails', async () => {
  const leaseId = randomUUID();

  const task = runWithLease(leaseId, () => Promise.reject(new Error('Task failed.')));

  await expect(task).rejects.toThrow('Task failed.');
  expect((await adminFirestore.doc(`leases/${leaseId}`).get()).exists).toBe(false);
});

it('takes over an expired lease', async () => {
  const leaseId = randomUUID();
  await adminFirestore.doc(`leases/${leaseId}`).create({ acquiredAt: new Date(0) });

  expect(await runWithLease(leaseId, async () => 'result')).toBe('result');
});
