import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { z } from 'zod';

import { FUNCTIONS_REGION } from '@/domain/backend';
import { idSchema } from '@/domain/fields';

import { firestore, parseRecord } from './database';
import { buildStarterCountQuery } from './entry-queries';
import { runWithLease } from './lease';

const enteredClassesSchema = z.object({ tournamentId: idSchema, classIds: z.array(idSchema) });
type EnteredClasses = z.infer<typeof enteredClassesSchema>;

/** Recounts rather than increments, because events can arrive twice and out of order. */
export const updateStarterCounts = onDocumentWritten(
  { document: 'entries/{entryId}', region: FUNCTIONS_REGION, retry: true },
  async ({ data }) => {
    if (!data) return;
    for (const snapshot of [data.before, data.after]) {
      const entry = parseConfirmedEntry(snapshot);
      if (!entry) continue;
      // The lease keeps an older count from overwriting a newer one.
      await runWithLease(`starterCounts-${entry.tournamentId}`, () => recountClasses(entry));
    }
  },
);

function parseConfirmedEntry(snapshot: DocumentSnapshot): EnteredClasses | null {
  const isConfirmed = snapshot.exists && snapshot.get('status') === 'confirmed';
  return isConfirmed ? parseRecord(snapshot, enteredClassesSchema) : null;
}

async function recountClasses({ tournamentId, classIds }: EnteredClasses): Promise<void> {
  // Merging an empty map would erase the counts of the other classes.
  if (classIds.length === 0) return;
  const counts = await Promise.all(
    classIds.map(async (classId) => {
      const snapshot = await buildStarterCountQuery(tournamentId, classId).get();
      return [classId, snapshot.data().count] as const;
    }),
  );
  await firestore
    .doc(`starterCounts/${tournamentId}`)
    .set({ counts: Object.fromEntries(counts) }, { merge: true });
}
