import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { entrySchema, type StarterCounts, type SubmitEntryInput } from '@/domain/entry';
import type { EntryCandidate } from '@/domain/entry-rules';
import { tournamentClassSchema, type TournamentClass } from '@/domain/tournament';

import { firestore, parseRecord } from './database';
import {
  buildConfirmedEntriesQuery,
  buildStarterCountQuery,
  requireEntryWindow,
} from './entry-queries';
import { readHorseAccess } from './horse-access';

const entryClassIdsSchema = entrySchema.pick({ classIds: true });

/** Reads everything that decides whether `member` may submit `input`. */
export async function readEntryCandidate(
  transaction: Transaction,
  member: DocumentSnapshot,
  input: SubmitEntryInput,
): Promise<EntryCandidate> {
  const [tournament, horse, classes, enteredClassIds] = await Promise.all([
    requireEntryWindow(transaction, input.tournamentId),
    readHorseAccess(transaction, input.horseId),
    readClasses(transaction, input),
    readEnteredClassIds(transaction, input),
  ]);
  return {
    member: { id: member.id, status: member.get('status') },
    horse,
    tournament,
    classIds: input.classIds,
    classes,
    enteredClassIds,
    starterCounts: await countLimitedClasses(transaction, input.tournamentId, classes),
  };
}

async function readClasses(
  transaction: Transaction,
  { tournamentId, classIds }: SubmitEntryInput,
): Promise<TournamentClass[]> {
  const snapshots = await transaction.getAll(
    ...classIds.map((classId) => firestore.doc(`tournaments/${tournamentId}/classes/${classId}`)),
  );
  return snapshots.flatMap((snapshot) => parseRecord(snapshot, tournamentClassSchema) ?? []);
}

async function readEnteredClassIds(
  transaction: Transaction,
  { tournamentId, horseId }: SubmitEntryInput,
): Promise<string[]> {
  const { docs } = await transaction.get(
    buildConfirmedEntriesQuery(tournamentId).where('horseId', '==', horseId),
  );
  return docs.flatMap((snapshot) => parseRecord(snapshot, entryClassIdsSchema)?.classIds ?? []);
}

/** Counts entries rather than reading `starterCounts`, which lags behind them. */
async function countLimitedClasses(
  transaction: Transaction,
  tournamentId: string,
  classes: readonly TournamentClass[],
): Promise<StarterCounts> {
  const limitedClasses = classes.filter(({ maxStarters }) => maxStarters !== null);
  const counts = await Promise.all(
    limitedClasses.map(async ({ id }) => {
      const snapshot = await transaction.get(buildStarterCountQuery(tournamentId, id));
      return [id, snapshot.data().count] as const;
    }),
  );
  return Object.fromEntries(counts);
}
