import { HttpsError } from 'firebase-functions/https';

import { entrySchema, withdrawEntryInputSchema, type WithdrawEntryResult } from '@/domain/entry';
import { canWithdrawEntry, isActiveEntry } from '@/domain/entry-rules';

import { defineCallable } from './callable';
import { firestore, parseRecord } from './database';
import { requireEntryWindow } from './entry-queries';
import { requireLinkedMember } from './linked-member';

export const withdrawEntry = defineCallable(withdrawEntryInputSchema, ({ entryId }, { uid }) => {
  const receivedAtMs = Date.now();
  return firestore.runTransaction(async (transaction): Promise<WithdrawEntryResult> => {
    const member = await requireLinkedMember(transaction, uid);
    const entryRef = firestore.doc(`entries/${entryId}`);
    const entry = parseRecord(await transaction.get(entryRef), entrySchema);
    if (entry?.memberId !== member.id) {
      throw new HttpsError('not-found', `The member has no entry with the id ${entryId}.`);
    }
    // Checked before the deadline, so that a late retry reports the earlier success.
    if (!isActiveEntry(entry)) return { status: entry.status };

    const entryWindow = await requireEntryWindow(transaction, entry.tournamentId);
    if (!canWithdrawEntry(entry, entryWindow, receivedAtMs)) {
      throw new HttpsError('failed-precondition', 'entryDeadline has passed.');
    }
    transaction.update(entryRef, { status: 'withdrawn' });
    return { status: 'withdrawn' };
  });
});
