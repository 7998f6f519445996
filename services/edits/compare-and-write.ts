import {
  doc,
  runTransaction,
  type DocumentData,
  type DocumentReference,
  type Transaction,
} from 'firebase/firestore/lite';
import type { z } from 'zod';

import type { EditOutcome } from '@/domain/edits';
import { areRecordsEqual, getChangedFields } from '@/domain/record-edits';
import { parseSnapshot, type BackendClient } from '@/services/backend-client';
import { RemoteError, toRemoteError } from '@/services/remote-error';

/** A commit fails with one of these codes if the record changed after the transaction read it. */
const CONTENTION_CODES = ['failed-precondition', 'already-exists', 'not-found'];

/** `before` is `null` to create the record at `path`, and `after` to delete it. */
export interface RecordChange<Fields extends object> {
  path: string;
  /** Selects the fields that are compared. */
  schema: z.ZodType<Fields>;
  before: Fields | null;
  after: Fields | null;
  /** Written with the change, and not compared. */
  extraFields?: DocumentData;
}

export interface WriteResult<Fields> {
  outcome: EditOutcome;
  /** What the server holds now; `null` if the record is missing or malformed. */
  record: Fields | null;
}

function writeChange<Fields extends object>(
  transaction: Transaction,
  reference: DocumentReference,
  { before, after, extraFields }: RecordChange<Fields>,
): void {
  if (after === null) {
    transaction.delete(reference);
  } else if (before === null) {
    const fields = Object.entries(after).filter(([name]) => name !== 'id');
    transaction.set(reference, { ...Object.fromEntries(fields), ...extraFields });
  } else {
    transaction.update(reference, { ...getChangedFields(before, after), ...extraFields });
  }
}

/**
 * Writes `change` only if the server's record equals `change.before`. A record that equals
 * `change.after` counts as applied, which makes a retry after a lost response safe.
 */
export async function compareAndWrite<Fields extends object>(
  backend: BackendClient,
  change: RecordChange<Fields>,
): Promise<WriteResult<Fields>> {
  // A timeout does not cancel the transaction, which must not write after later edits have.
  let isAbandoned = false;

  async function applyChange(
    transaction: Transaction,
    reference: DocumentReference,
  ): Promise<WriteResult<Fields>> {
    const snapshot = await transaction.get(reference);
    if (isAbandoned) throw new Error(`The write to ${change.path} has timed out.`);
    const record = parseSnapshot(snapshot, change.schema);
    if (snapshot.exists() && record === null) return { outcome: 'conflict', record };
    if (areRecordsEqual(record, change.after)) return { outcome: 'applied', record };
    if (!areRecordsEqual(record, change.before)) return { outcome: 'conflict', record };
    writeChange(transaction, reference, change);
    return { outcome: 'applied', record: change.after };
  }

  try {
    return await backend.runRequest((firestore) => {
      const reference = doc(firestore, change.path);
      return runTransaction(firestore, (transaction) => applyChange(transaction, reference), {
        maxAttempts: 1,
      });
    });
  } catch (error) {
    isAbandoned = true;
    const { code, message } = toRemoteError(error);
    throw CONTENTION_CODES.includes(code) ? new RemoteError('aborted', message) : error;
  }
}
