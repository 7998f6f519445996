import { randomUUID } from 'node:crypto';

import { adminFirestore } from '@/dev/emulator-admin';
import { insertRecord } from '@/dev/testing/fixtures';
import type { EntryStatus, StarterCounts } from '@/domain/entry';

// The Functions emulator runs the trigger.

let tournamentId: string;

beforeEach(() => {
  tournamentId = randomUUID();
});

async function insertEntry(status: EntryStatus, classIds: string[]): Promise<string> {
  const { id } = await insertRecord('entries', { tournamentId, status, classIds });
  return `entries/${id}`;
}

/** Resolves with all counts, once the count of `classId` is `expectedCount`. */
function waitForCount(classId: string, expectedCount: number): Promise<StarterCounts> {
  return new Promise((resolve, reject) => {
    const countsRef = adminFirestore.doc(`starterCounts/${tournamentId}`);
    const unsubscribe = countsRef.onSnapshot((snapshot) => {
      const counts: StarterCounts = snapshot.get('counts') ?? {};
      if (counts[classId] !== expectedCount) return;
      unsubscribe();
      resolve(counts);
    }, reject);
  });
}

it('counts only confirmed entries, in each of their classes', async () => {
  await insertEntry('rejected', ['trail', 'reining']);
  await insertEntry('confirmed', ['trail']);
  await insertEntry('confirmed', ['trail', 'reining']);

  expect(await waitForCount('reining', 1)).toEqual({ trail: 2, reining: 1 });
});

it('lowers the count of a withdrawn entry and keeps the other classes', async () => {
  await insertEntry('confirmed', ['reining']);
  const entryPath = await insertEntry('confirmed', ['trail']);
  await Promise.all([waitForCount('reining', 1), waitForCount('trail', 1)]);

  await adminFirestore.doc(entryPath).update({ status: 'withdrawn' });

  expect(await waitForCount('trail', 0)).toEqual({ trail: 0, reining: 1 });
});

it('lowers the count of an entry that the office deletes', async () => {
  const entryPath = await insertEntry('confirmed', ['trail']);
  await waitForCount('trail', 1);

  await adminFirestore.doc(entryPath).delete();

  expect(await waitForCount('trail', 0)).toEqual({ trail: 0 });
});
