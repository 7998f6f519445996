import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { firestore } from './database';

/** Returns the member record that is linked to `uid`, or `null` if the link is missing or stale. */
export async function findLinkedMember(
  transaction: Transaction,
  uid: string,
): Promise<DocumentSnapshot | null> {
  const account = await transaction.get(firestore.doc(`accounts/${uid}`));
  if (!account.exists) return null;
  const member = await transaction.get(firestore.doc(`members/${account.get('memberId')}`));
  return member.get('authUid') === uid ? member : null;
}

export async function requireLinkedMember(
  transaction: Transaction,
  uid: string,
): Promise<DocumentSnapshot> {
  const member = await findLinkedMember(transaction, uid);
  if (!member) throw new HttpsError('permission-denied', 'The account has no linked member.');
  return member;
}
