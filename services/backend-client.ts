import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  query,
  where,
  type DocumentSnapshot,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';

import type { FirebaseClients } from '@/types/adapters';
import { logWarning } from '@/utils/logger';

import { awaitRemote, RemoteError } from './remote-error';

const CALLABLE_TIMEOUT_MS = 45_000;
const MAX_IDS_PER_QUERY = 30;

/** Returns the snapshot as a record with its id, or `null` if it is missing or malformed. */
export function parseSnapshot<Item>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Item>,
): Item | null {
  if (!snapshot.exists()) return null;
  const result = schema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (result.success) return result.data;
  logWarning(`Skipped the malformed record ${snapshot.ref.path}.`, result.error.issues);
  return null;
}

/**
 * Firestore and Cloud Functions on behalf of the account `uid`, or of anyone if it is `null`.
 * Every method has a timeout and rejects with a `RemoteError`.
 */
export class BackendClient {
  constructor(
    private readonly firebase: FirebaseClients,
    private readonly uid: string | null,
  ) {}

  runRequest<Result>(
    request: (firestore: Firestore) => Promise<Result>,
    timeoutMs?: number,
  ): Promise<Result> {
    return awaitRemote(this.runAuthenticated(request), timeoutMs);
  }

  getRecord<Item>(path: string, schema: z.ZodType<Item>): Promise<Item | null> {
    return this.runRequest(async (firestore) =>
      parseSnapshot(await getDoc(doc(firestore, path)), schema),
    );
  }

  /** Skips malformed records, so that one of them never hides the rest. */
  getRecords<Item>(
    path: string,
    schema: z.ZodType<Item>,
    ...constraints: QueryConstraint[]
  ): Promise<Item[]> {
    return this.runRequest(async (firestore) => {
      const { docs } = await getDocs(query(collection(firestore, path), ...constraints));
      return docs.flatMap((snapshot) => parseSnapshot(snapshot, schema) ?? []);
    });
  }

  async getRecordsByIds<Item>(
    path: string,
    schema: z.ZodType<Item>,
    ids: readonly string[],
  ): Promise<Item[]> {
    const uniqueIds = [...new Set(ids)];
    const requests: Promise<Item[]>[] = [];
    for (let offset = 0; offset < uniqueIds.length; offset += MAX_IDS_PER_QUERY) {
      const batch = uniqueIds.slice(offset, offset + MAX_IDS_PER_QUERY);
      requests.push(this.getRecords(path, schema, where(documentId(), 'in', batch)));
    }
    return (await Promise.all(requests)).flat();
  }

  callFunction<Result>(name: string, input: unknown, schema: z.ZodType<Result>): Promise<Result> {
    const callable = httpsCallable(this.firebase.functions, name, { timeout: CALLABLE_TIMEOUT_MS });
    return this.runRequest(
      async () => schema.parse((await callable(input)).data),
      CALLABLE_TIMEOUT_MS,
    );
  }

  private async runAuthenticated<Result>(
    request: (firestore: Firestore) => Promise<Result>,
  ): Promise<Result> {
    await this.firebase.auth.authStateReady();
    this.assertCurrentUser();
    try {
      return await request(this.firebase.firestore);
    } catch (error) {
      // A request that lost its user on the way is denied by the rules, which is not a refusal.
      this.assertCurrentUser();
      throw error;
    }
  }

  private assertCurrentUser(): void {
    if (this.uid !== null && this.firebase.auth.currentUser?.uid !== this.uid) {
      throw new RemoteError('unauthenticated', `Firebase Auth has no user with uid ${this.uid}.`);
    }
  }
}
