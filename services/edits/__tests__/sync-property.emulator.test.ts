import fc from 'fast-check';
import { setLogLevel } from 'firebase/firestore/lite';

import { adminFirestore } from '@/dev/emulator-admin';
import { createTestOwner, createTestVaccination } from '@/dev/testing/animal-fixtures';
import { SyncHarness } from '@/dev/testing/sync-harness';
import type { Vaccination } from '@/domain/animals';

const TARGETS = ['profile', 'notes', 'dose'] as const;
type Target = (typeof TARGETS)[number];

type Step =
  | { action: 'edit' | 'officeChange'; target: Target }
  | { action: 'restart' | 'disconnect' | 'reconnect' | 'loseResponse' | 'refetch' };

const targetArbitrary = fc.constantFrom(...TARGETS);
const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
  { weight: 4, arbitrary: fc.record({ action: fc.constant('edit'), target: targetArbitrary }) },
  {
    weight: 1,
    arbitrary: fc.record({ action: fc.constant('officeChange'), target: targetArbitrary }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      action: fc.constantFrom('restart', 'disconnect', 'reconnect', 'loseResponse', 'refetch'),
    }),
  },
);

interface Scenario {
  harness: SyncHarness;
  dose: Vaccination;
  /** The document and the text field that the steps of each target change. */
  serverFields: Record<Target, [path: string, field: string]>;
}

async function createScenario(): Promise<Scenario> {
  const owner = await createTestOwner();
  const dose = await createTestVaccination(owner.horse);
  const horsePath = `horses/${owner.horse.id}`;
  return {
    harness: await SyncHarness.open(owner),
    dose,
    serverFields: {
      profile: [`members/${owner.member.id}`, 'street'],
      notes: [horsePath, 'notes'],
      dose: [`${horsePath}/vaccinations/${dose.id}`, 'vet'],
    },
  };
}

function submitEdit({ harness, dose }: Scenario, target: Target, text: string): Promise<void> {
  if (target === 'profile') return harness.editProfile({ street: text });
  if (target === 'notes') return harness.editHorseNotes(text);
  return harness.editVaccination(dose.id, { ...dose, vet: text });
}

/** An edit writes `edit-<stepIndex>`, which identifies it in a commit and in a notice. */
async function runStep(scenario: Scenario, step: Step, stepIndex: number): Promise<unknown> {
  const { harness, serverFields } = scenario;
  switch (step.action) {
    case 'edit':
      return submitEdit(scenario, step.target, `edit-${stepIndex}`);
    case 'officeChange': {
      const [path, field] = serverFields[step.target];
      return adminFirestore.doc(path).update(field, `office-${stepIndex}`);
    }
    case 'restart':
      harness.restart();
      return harness.services.editQueue.flushEdits();
    case 'reconnect':
      return harness.reconnect();
    case 'refetch':
      return harness.refetchRecords();
    case 'disconnect':
      harness.isOnline = false;
      return;
    case 'loseResponse':
      harness.losesNextResponse = true;
      return;
  }
}

function parseStepIndex(json: string): number {
  return Number(/edit-(\d+)/.exec(json)?.[1]);
}

async function checkSteps(steps: Step[]): Promise<void> {
  const scenario = await createScenario();
  const { harness } = scenario;
  try {
    for (const [index, step] of steps.entries()) await runStep(scenario, step, index);
    harness.losesNextResponse = false;
    await harness.reconnect();
  } finally {
    harness.close();
  }

  const editIndexes = steps.flatMap(({ action }, index) => (action === 'edit' ? index : []));
  const appliedIndexes = harness.commits.map(parseStepIndex);
  const noticeIndexes = (await harness.getNotices()).map(({ edit }) =>
    parseStepIndex(JSON.stringify('after' in edit ? edit.after : null)),
  );

  expect(await harness.getPendingEdits()).toEqual([]);
  // No edit is applied twice or out of order.
  expect(appliedIndexes).toEqual(editIndexes.filter((index) => appliedIndexes.includes(index)));
  // No edit is lost.
  expect(new Set([...appliedIndexes, ...noticeIndexes])).toEqual(new Set(editIndexes));
  // Only an office change to the same record causes a notice.
  for (const index of noticeIndexes) {
    expect(steps).toContainEqual({ ...steps[index], action: 'officeChange' });
  }
}

it('applies each edit exactly once and in order, or leaves a notice', async () => {
  setLogLevel('silent');
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 25 });

  await fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), { seed: 3, numRuns: 40 });
}, 180_000);
