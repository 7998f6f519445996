import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { horseSchema } from '@/domain/animals';

import { firestore, parseRecord } from './database';

// Only the fields that decide access, so that a malformed other field refuses no entry or ride.
const horseAccessSchema = horseSchema.pick({ ownerMemberId: true, riderMemberIds: true });

/** Returns the horse's owner and riders, or `null` if the horse is missing. */
export async function readHorseAccess(
  transaction: Transaction,
  horseId: string,
): Promise<z.infer<typeof horseAccessSchema> | null> {
  return parseRecord(await transaction.get(firestore.doc(`horses/${horseId}`)), horseAccessSchema);
}
