import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import {
  claimInputSchema,
  type ClaimInput,
  type ClaimLockDetails,
  type ClaimResult,
} from '@/domain/claim';

import { defineCallable } from './callable';
import { findLockEnd, readClaimCounters, recordClaimFailure } from './claim-counters';
import { firestore, toWellFormedText } from './database';
import { runWithLease } from './lease';
import { findLinkedMember } from './linked-member';
import { requireLogin } from './logins';

export const claimMembership = defineCallable(
  claimInputSchema,
  async (input, { uid }): Promise<ClaimResult> => {
    await requireLogin(uid);
    const memberId = await runWithLease(`claim-${uid}`, () =>
      firestore.runTransaction((transaction) => attemptClaim(transaction, uid, input)),
    );
    // Thrown outside the transaction, which would otherwise roll back the recorded failure.
    if (memberId === null) {
      throw new HttpsError('not-found', 'No unclaimed member matches memberNo and birthDate.');
    }
    return { memberId };
  },
);

/** Returns the id of the member that `uid` is linked to, or `null` after recording a failure. */
async function attemptClaim(
  transaction: Transaction,
  uid: string,
  input: ClaimInput,
): Promise<string | null> {
  const linkedMember = await findLinkedMember(transaction, uid);
  if (linkedMember) {
    // The same claim arrives again when its response was lost.
    if (matchesClaim(linkedMember, input)) return linkedMember.id;
    throw new HttpsError('failed-precondition', 'The account is linked to another member.');
  }

  const counters = await readClaimCounters(transaction, uid, input.memberNo);
  const nowMs = Date.now();
  const lockedUntil = findLockEnd(counters, nowMs);
  if (lockedUntil !== null) {
    const details: ClaimLockDetails = { lockedUntil };
    throw new HttpsError('resource-exhausted', 'Too many claims have failed.', details);
  }

  const memberRef = await findClaimableMember(transaction, uid, input);
  if (!memberRef) {
    recordClaimFailure(transaction, counters, nowMs);
    return null;
  }
  transaction.update(memberRef, { authUid: uid });
  transaction.set(firestore.doc(`accounts/${uid}`), { memberId: memberRef.id });
  return memberRef.id;
}

function matchesClaim(member: DocumentSnapshot, { memberNo, birthDate }: ClaimInput): boolean {
  return member.get('memberNo') === memberNo && member.get('birthDate') === birthDate;
}

async function findClaimableMember(
  transaction: Transaction,
  uid: string,
  { memberNo, birthDate }: ClaimInput,
): Promise<DocumentReference | null> {
  const matches = await transaction.get(
    firestore
      .collection('members')
      .where('memberNo', '==', toWellFormedText(memberNo))
      .where('birthDate', '==', birthDate)
      .limit(2),
  );
  const [member] = matches.docs;
  if (!member || matches.size > 1) return null;
  const authUid: unknown = member.get('authUid');
  return !authUid || authUid === uid ? member.ref : null;
}
