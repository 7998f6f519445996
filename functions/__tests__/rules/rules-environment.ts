import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS } from '@/dev/emulators';

export type Database = ReturnType<RulesTestContext['firestore']>;
export type Records = Record<string, object>;

/**
 * - `owner`: linked to the member `clara`, whose data the tests access.
 * - `rider`, `otherMember`: linked to the members `rita` and `otto`.
 * - `unlinked`: the owner, after the office has cleared `authUid`.
 * - `replaced`: an earlier account of `clara`, whose `accounts` document is stale.
 */
export type Caller =
  'owner' | 'rider' | 'otherMember' | 'signedOut' | 'unclaimed' | 'unlinked' | 'replaced';

export const NON_MEMBERS: Caller[] = ['signedOut', 'unclaimed', 'unlinked', 'replaced'];
export const NON_OWNERS: Caller[] = [...NON_MEMBERS, 'otherMember'];
export const DENIED = { code: 'permission-denied' };

const LINK_RECORDS: Records = {
  'accounts/owner': { memberId: 'clara' },
  'accounts/replaced': { memberId: 'clara' },
  'accounts/rider': { memberId: 'rita' },
  'accounts/otherMember': { memberId: 'otto' },
  'members/clara': { authUid: 'owner' },
  'members/rita': { authUid: 'rider' },
  'members/otto': { authUid: 'otherMember' },
};

export interface RulesEnvironment {
  connectAs(caller: Caller): Promise<Database>;
  writeAsOffice(records: Records): Promise<void>;
}

/** Loads firestore.rules into a project of its own, and resets it to `records` before each test. */
export function setUpRulesEnvironment(projectName: string, records: Records): RulesEnvironment {
  let environment: RulesTestEnvironment;

  function writeAsOffice(officeRecords: Records): Promise<void> {
    return environment.withSecurityRulesDisabled(async (context) => {
      const database = context.firestore();
      const batch = database.batch();
      for (const [recordPath, fields] of Object.entries(officeRecords)) {
        batch.set(database.doc(recordPath), fields, { merge: true });
      }
      await batch.commit();
    });
  }

  async function connectAs(caller: Caller): Promise<Database> {
    if (caller === 'signedOut') return environment.unauthenticatedContext().firestore();
    if (caller !== 'unlinked') return environment.authenticatedContext(caller).firestore();
    await writeAsOffice({ 'members/clara': { authUid: null } });
    return connectAs('owner');
  }

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    const rules = readFileSync(path.resolve('firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${projectName}`,
      firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules },
    });
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await writeAsOffice({ ...LINK_RECORDS, ...records });
  });

  afterAll(() => environment.cleanup());

  return { connectAs, writeAsOffice };
}
