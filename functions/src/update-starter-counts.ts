import { isDeepStrictEqual } from 'node:util';

import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { z } from 'zod';

import { FUNCTIONS_REGION } from '@/domain/backend';
import type { StarterCounts } from '@/domain/entry';
import { idSchema } from '@/domain/fields';

import { firestore, parseRecord } from './database';
import { buildStarterCountQuery } from './entry-queries';

const enteredClassesSchema = z.object({ tournamentId: idSchema, classIds: z.array(idSchema) });
type EnteredClasses = z.infer<typeof enteredClassesSchema>;

/** Recounts rather than increments, because events can arrive twice and out of order. */
export const updateStarterCounts = onDocumentWritten(
  { document: 'entries/{entryId}', region: FUNCTIONS_REGION, retry: true },
  async ({ data }) => {
    if (!data) return;
    for (const snapshot of [data.before, data.after]) {
      const entry = parseConfirmedEntry(snapshot);
      if (entry) await recountClasses(entry);
    }
  },
);

function parseConfirmedEntry(snapshot: DocumentSnapshot): EnteredClasses | null {
  const isConfirmed = snapshot.exists && snapshot.get('status') === 'confirmed';
  return isConfirmed ? parseRecord(snapshot, enteredClassesSchema) : null;
}

/**
 * A parallel event can overwrite a newer count with an older one, so every write is checked by
 * another count. The last write is then correct, and no event has to wait for another.
 */
async function recountClasses(entry: EnteredClasses): Promise<void> {
  const countsRef = firestore.doc(`starterCounts/${entry.tournamentId}`);
  // Also skips an entry without classes: merging an empty map would erase the other counts.
  let writtenCounts: StarterCounts = {};
  let counts = await queryStarterCounts(entry);
  while (!isDeepStrictEqual(counts, writtenCounts)) {
    await countsRef.set({ counts }, { merge: true });
    writtenCounts = counts;
    counts = await queryStarterCounts(entry);
  }
}

async function queryStarterCounts({
  tournamentId,
  classIds,
}: EnteredClasses): Promise<StarterCounts> {
  const counts = await Promise.all(
    classIds.map(async (classId) => {
      const snapshot = await buildStarterCountQuery(tournamentId, classId).get();
      return [classId, snapshot.data().count] as const;
    }),
  );
  return Object.fromEntries(counts);
}
