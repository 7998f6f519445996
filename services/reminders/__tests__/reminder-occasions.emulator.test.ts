import { createTestMember, createTestTournament } from '@/dev/testing/fixtures';
import { HeadlessApp, waitForState } from '@/dev/testing/headless-app';
import type { Vaccine } from '@/domain/animals';
import type { ReminderKind } from '@/domain/reminders';
import { subscribeToReminderOccasions } from '@/services/reminders/reminder-occasions';

let app: HeadlessApp;
let kinds: ReminderKind[];

function subscribe(): void {
  kinds = [];
  const { recorder } = app.services;
  subscribeToReminderOccasions(app.getMemberServices(), recorder, (kind) => kinds.push(kind));
}

beforeEach(async () => {
  app = new HeadlessApp();
  await app.services.session.signIn((await createTestMember()).account);
  subscribe();
});
afterEach(() => app.close());

function followTournament(): Promise<void> {
  return app.getMemberServices().followedTournamentIds.updateValue(() => ['open']);
}

it('reports following a tournament', async () => {
  await followTournament();
  expect(kinds).toEqual(['tournament']);
});

it('does not report the tournaments that a launch loads', async () => {
  await followTournament();
  await app.restart();
  subscribe();

  await waitForState(
    app.getMemberServices().followedTournamentIds.store,
    (state) => state.isLoaded,
  );

  expect(kinds).toEqual([]);
});

it.each<[Vaccine, ReminderKind[]]>([
  ['influenza', ['influenza']],
  ['tetanus', []],
])('reports a dose of %s as %j', async (vaccine, expected) => {
  const after = { id: 'dose', vaccine, date: '2026-04-01', vet: null, createdBy: 'member' };
  const horse = { id: 'horse', name: 'Dakota' };
  const edit = { kind: 'vaccination', horse, vaccinationId: 'dose', before: null, after } as const;

  await app.getMemberServices().editQueue.pendingEdits.putItem({ id: '1', createdAt: 0, edit });

  expect(kinds).toEqual(expected);
});

it.each<[boolean, ReminderKind[]]>([
  [false, ['draft']],
  [true, []],
])('reports a draft with wasSent %s as %j', async (wasSent, expected) => {
  const { tournament } = await createTestTournament();
  const draft = { id: 'entry', tournament, horseId: 'horse', horseName: 'Dakota', classes: [] };

  await app.getMemberServices().entryDrafts.putItem({ ...draft, wasSent });

  expect(kinds).toEqual(expected);
});
