import type { AggregateField, AggregateQuery, Query, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { EntryWindow } from '@/domain/entry-rules';
import { tournamentSchema } from '@/domain/tournament';

import { firestore, parseRecord } from './database';

const entryWindowSchema = tournamentSchema.pick({
  status: true,
  entryOpensAt: true,
  entryDeadline: true,
});

export async function requireEntryWindow(
  transaction: Transaction,
  tournamentId: string,
): Promise<EntryWindow> {
  const snapshot = await transaction.get(firestore.doc(`tournaments/${tournamentId}`));
  const entryWindow = parseRecord(snapshot, entryWindowSchema);
  if (!entryWindow) throw new HttpsError('not-found', `No tournament has the id ${tournamentId}.`);
  return entryWindow;
}

export function buildConfirmedEntriesQuery(tournamentId: string): Query {
  return firestore
    .collection('entries')
    .where('tournamentId', '==', tournamentId)
    .where('status', '==', 'confirmed');
}

export function buildStarterCountQuery(
  tournamentId: string,
  classId: string,
): AggregateQuery<{ count: AggregateField<number> }> {
  return buildConfirmedEntriesQuery(tournamentId)
    .where('classIds', 'array-contains', classId)
    .count();
}
