import { createRandom } from '@/dev/rides/random';
import { createTestOwner, type TestOwner } from '@/dev/testing/animal-fixtures';
import { createTextPdf, TestPublisher } from '@/dev/testing/documents';
import { createTestTournament, type TestTournament } from '@/dev/testing/fixtures';

import type { Activity } from './activities/activity';
import { DocumentActivity, type DocumentVersion } from './activities/document-activity';
import { EntryActivity } from './activities/entry-activity';
import { RecordEditActivity } from './activities/record-edit-activity';
import { RideActivity } from './activities/ride-activity';
import { pickRandom } from './fault-injector';
import { FaultRun } from './fault-run';

const SEEDS = Array.from({ length: 1_000 }, (_, index) => index + 1);

const publisher = new TestPublisher();
let versions: DocumentVersion[];
let testTournament: TestTournament;

/** Rides and record edits share the edit queue, so they also run together. */
const SCENARIOS: ((owner: TestOwner) => Activity[])[] = [
  () => [new RideActivity()],
  ({ member, horse }) => [new RecordEditActivity(member, horse)],
  ({ member, horse }) => [new RideActivity(), new RecordEditActivity(member, horse)],
  ({ horse }) => [new EntryActivity(testTournament, horse)],
  () => [new DocumentActivity(versions)],
];

beforeAll(async () => {
  testTournament = await createTestTournament();
  await publisher.start();
  const firstBytes = await createTextPdf(['First edition']);
  const secondBytes = await createTextPdf(['Second edition']);
  const first = await publisher.publishDocument(firstBytes);
  const second = await publisher.publishVersion(first, secondBytes, { version: '2' });
  versions = [
    { document: first, bytes: firstBytes },
    { document: second, bytes: secondBytes },
  ];
});

afterAll(() => publisher.stop());

it.concurrent.each(SEEDS)('loses and doubles nothing confirmed with seed %i', async (seed) => {
  const random = createRandom(seed);
  const owner = await createTestOwner();
  const run = new FaultRun(random, pickRandom(random, SCENARIOS)(owner));
  try {
    await run.signIn(owner.account);
    await run.performActionsWithFaults();
    await run.verifyAfterSync();
  } catch (error) {
    const replayHint = `Replay with: npm run test:faults -- crash-recovery -t "seed ${seed}$"`;
    throw new Error([String(error), replayHint, ...run.injector.log].join('\n'), { cause: error });
  } finally {
    await run.close();
  }
});
