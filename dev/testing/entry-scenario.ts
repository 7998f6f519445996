import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { adminFirestore } from '@/dev/emulator-admin';
import type { Horse } from '@/domain/animals';
import { enteredClassSchema, type Entry } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import type { Member } from '@/domain/member';
import type { Tournament } from '@/domain/tournament';

import {
  createTestHorse,
  createTestMember,
  createTestTournament,
  insertRecord,
  type TestMember,
  type TestTournament,
} from './fixtures';

export interface EntryScenario extends TestMember, TestTournament {
  /** Is named Dakota. */
  horse: Horse;
}

/** Creates a member with one horse, and an open tournament with classes of €25 and €30. */
export async function createEntryScenario(
  overrides: { tournament?: Partial<Tournament>; member?: Partial<Member> } = {},
): Promise<EntryScenario> {
  const [testMember, testTournament] = await Promise.all([
    createTestMember(overrides.member),
    createTestTournament(overrides.tournament),
  ]);
  return { ...testMember, ...testTournament, horse: await createTestHorse(testMember.member) };
}

/** Returns a draft for Trail. */
export function buildTrailDraft({ tournament, horse, trail }: EntryScenario): EntryDraft {
  return {
    id: randomUUID(),
    tournament,
    horseId: horse.id,
    horseName: horse.name,
    classes: [enteredClassSchema.parse(trail)],
    wasSent: false,
  };
}

/** Stores a confirmed entry for Trail, and returns its id. */
export async function insertTrailEntry(
  { member, horse, tournament, trail }: EntryScenario,
  overrides: Partial<Entry> = {},
): Promise<string> {
  const { id } = await insertRecord('entries', {
    memberId: member.id,
    horseId: horse.id,
    tournamentId: tournament.id,
    classIds: [trail.id],
    classes: [enteredClassSchema.parse(trail)],
    totalCents: trail.feeCents,
    status: 'confirmed',
    submittedAt: Timestamp.fromMillis(tournament.entryOpensAt),
    ...overrides,
  });
  return id;
}

export async function updateTrailClass(
  { tournament, trail }: EntryScenario,
  changes: { feeCents: number } | { maxStarters: number },
): Promise<void> {
  await adminFirestore.doc(`tournaments/${tournament.id}/classes/${trail.id}`).update(changes);
}
