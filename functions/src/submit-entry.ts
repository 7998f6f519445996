import { Timestamp, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import {
  entrySchema,
  submitEntryInputSchema,
  type Entry,
  type FeeChangeDetails,
  type SubmitEntryInput,
  type SubmitEntryResult,
} from '@/domain/entry';
import { findRejection, getTotalCents, type EntryCandidate } from '@/domain/entry-rules';

import { defineCallable } from './callable';
import { firestore, parseRecord } from './database';
import { readEntryCandidate } from './entry-candidate';
import { runWithLease } from './lease';
import { requireLinkedMember } from './linked-member';

export const submitEntry = defineCallable(
  submitEntryInputSchema,
  async (input, { uid }): Promise<SubmitEntryResult> => {
    // Taken before the wait for the lease, which must not make an entry miss the deadline.
    const receivedAtMs = Date.now();
    // Anyone can create an account, so only members get to wait for the lease.
    await firestore.runTransaction((transaction) => requireLinkedMember(transaction, uid), {
      readOnly: true,
    });
    const entry = await runWithLease(`entries-${input.tournamentId}`, () =>
      firestore.runTransaction((transaction) => storeEntry(transaction, uid, input, receivedAtMs)),
    );
    return { status: entry.status, reason: entry.reason, entry };
  },
);

async function storeEntry(
  transaction: Transaction,
  uid: string,
  input: SubmitEntryInput,
  receivedAtMs: number,
): Promise<Entry> {
  const entryRef = firestore.doc(`entries/${input.entryId}`);
  const [member, stored] = await Promise.all([
    requireLinkedMember(transaction, uid),
    transaction.get(entryRef),
  ]);
  if (stored.exists) return requireOwnEntry(stored, member.id);

  const candidate = await readEntryCandidate(transaction, member, input);
  const fees = getFees(candidate);
  // A missing class also changes the total, but that is a rejection and not a fee change.
  const hasAllClasses = fees.classes.length === input.classIds.length;
  if (hasAllClasses && fees.totalCents !== input.expectedTotalCents) {
    const message = `expectedTotalCents is ${input.expectedTotalCents}, not ${fees.totalCents}.`;
    throw new HttpsError('failed-precondition', message, fees);
  }

  const rejection = findRejection(candidate, receivedAtMs);
  const fields: Omit<Entry, 'id' | 'submittedAt'> = {
    memberId: member.id,
    horseId: input.horseId,
    tournamentId: input.tournamentId,
    classIds: input.classIds,
    ...fees,
    status: rejection ? 'rejected' : 'confirmed',
    reason: rejection?.reason ?? null,
    reasonClassId: rejection?.classId ?? null,
  };
  transaction.create(entryRef, { ...fields, submittedAt: Timestamp.fromMillis(receivedAtMs) });
  return { ...fields, id: input.entryId, submittedAt: receivedAtMs };
}

function requireOwnEntry(snapshot: DocumentSnapshot, memberId: string): Entry {
  const entry = parseRecord(snapshot, entrySchema);
  if (entry?.memberId === memberId) return entry;
  throw new HttpsError('permission-denied', 'entryId is not available to this member.');
}

function getFees({ classes }: EntryCandidate): FeeChangeDetails {
  return {
    totalCents: getTotalCents(classes),
    classes: classes.map(({ id, code, name, feeCents }) => ({ id, code, name, feeCents })),
  };
}
