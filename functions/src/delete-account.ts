import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from '@/domain/dates';

import { defineCallable, type Caller } from './callable';
import { getAccountCounterRef } from './claim-counters';
import { firestore } from './database';
import { findLinkedMember } from './linked-member';
import { deleteLogin } from './logins';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;
const RIDES_PER_TRANSACTION = 100;

/** Deletes the rides, then the link, then the login, so that an interrupted call can be repeated. */
export const deleteAccount = defineCallable(z.strictObject({}), async (_input, caller) => {
  requireRecentSignIn(caller);
  let isComplete = false;
  while (!isComplete) {
    isComplete = await firestore.runTransaction((transaction) =>
      deleteNextBatch(transaction, caller.uid),
    );
  }
  await deleteLogin(caller.uid);
  return {};
});

function requireRecentSignIn({ token }: Caller): void {
  if (Date.now() - token.auth_time * SECOND_MS <= MAX_SIGN_IN_AGE_MS) return;
  throw new HttpsError('failed-precondition', `auth_time is over ${MAX_SIGN_IN_AGE_MS} ms old.`);
}

/**
 * Returns whether all of the account's data is deleted. Each batch checks the link again, so the
 * rides of a member that the office has unlinked, and another account may have claimed, are kept.
 */
async function deleteNextBatch(transaction: Transaction, uid: string): Promise<boolean> {
  const member = await findLinkedMember(transaction, uid);
  const rideRefs = member ? await listRideDocuments(transaction, member.id) : [];
  if (rideRefs.length > 0) {
    for (const ref of rideRefs) transaction.delete(ref);
    return false;
  }
  if (member) transaction.update(member.ref, { authUid: null });
  transaction.delete(firestore.doc(`accounts/${uid}`));
  // The member number's counter stays, or deleting an account would lift that lock.
  transaction.delete(getAccountCounterRef(uid));
  return true;
}

/** Returns one batch of the member's rides, with their tracks. */
async function listRideDocuments(
  transaction: Transaction,
  memberId: string,
): Promise<DocumentReference[]> {
  const rides = await transaction.get(
    firestore
      .collection('rides')
      .where('memberId', '==', memberId)
      .select()
      .limit(RIDES_PER_TRANSACTION),
  );
  const tracks = await Promise.all(
    rides.docs.map(({ ref }) => transaction.get(ref.collection('track').select())),
  );
  return [rides, ...tracks].flatMap(({ docs }) => docs.map(({ ref }) => ref));
}
