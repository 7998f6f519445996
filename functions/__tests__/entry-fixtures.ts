import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { adminFirestore } from '@/dev/emulator-admin';
import { createTestHorse, createTestMember, type TestMember } from '@/dev/testing/fixtures';
import type { Horse } from '@/domain/animals';
import type { SubmitEntryInput } from '@/domain/entry';
import { getTotalCents } from '@/domain/entry-rules';
import type { Member } from '@/domain/member';
import type { TournamentClass } from '@/domain/tournament';

export interface TestEntrant extends TestMember {
  horse: Horse;
}

export async function createTestEntrant(overrides: Partial<Member> = {}): Promise<TestEntrant> {
  const testMember = await createTestMember(overrides);
  return { ...testMember, horse: await createTestHorse(testMember.member) };
}

export function buildEntryInput(
  tournamentId: string,
  horse: Horse,
  classes: TournamentClass[],
): SubmitEntryInput {
  return {
    entryId: randomUUID(),
    tournamentId,
    horseId: horse.id,
    classIds: classes.map(({ id }) => id),
    expectedTotalCents: getTotalCents(classes),
  };
}

export async function expireDeadline(tournamentId: string): Promise<void> {
  await adminFirestore
    .doc(`tournaments/${tournamentId}`)
    .update({ entryDeadline: Timestamp.fromMillis(Date.now() - 1) });
}

/** Returns the status of each stored entry of the tournament, sorted. */
export async function listEntryStatuses(tournamentId: string): Promise<string[]> {
  const { docs } = await adminFirestore
    .collection('entries')
    .where('tournamentId', '==', tournamentId)
    .get();
  return docs.map((entry): string => entry.get('status')).sort();
}
