import type { Horse } from './animals';
import type { Entry, RejectionReason, StarterCounts } from './entry';
import type { Member } from './member';
import type { Tournament, TournamentClass } from './tournament';

export type EntryWindow = Pick<Tournament, 'status' | 'entryOpensAt' | 'entryDeadline'>;

export type EntryWindowState =
  'notYetOpen' | 'open' | 'deadlinePassed' | 'closed' | 'cancelled' | 'finished';

/** The window includes `entryOpensAt` and excludes `entryDeadline`. */
export function getEntryWindowState(tournament: EntryWindow, nowMs: number): EntryWindowState {
  const { status, entryOpensAt, entryDeadline } = tournament;
  if (status === 'cancelled' || status === 'finished') return status;
  if (nowMs >= entryDeadline) return 'deadlinePassed';
  if (status === 'closed') return status;
  if (status === 'planned' || nowMs < entryOpensAt) return 'notYetOpen';
  return 'open';
}

export function isActiveEntry({ status }: Pick<Entry, 'status'>): boolean {
  return status === 'confirmed' || status === 'submitted';
}

export function canWithdrawEntry(
  entry: Pick<Entry, 'status'>,
  tournament: Pick<Tournament, 'entryDeadline'>,
  nowMs: number,
): boolean {
  return isActiveEntry(entry) && nowMs < tournament.entryDeadline;
}

export function isOwnerOrRider(
  horse: Pick<Horse, 'ownerMemberId' | 'riderMemberIds'>,
  memberId: string,
): boolean {
  return horse.ownerMemberId === memberId || horse.riderMemberIds.includes(memberId);
}

export function getTotalCents(classes: readonly Pick<TournamentClass, 'feeCents'>[]): number {
  return classes.reduce((totalCents, { feeCents }) => totalCents + feeCents, 0);
}

/** Returns how many more starters the class takes, or `null` if it has no limit. */
export function getRemainingCapacity(
  { id, maxStarters }: Pick<TournamentClass, 'id' | 'maxStarters'>,
  starterCounts: StarterCounts,
): number | null {
  return maxStarters === null ? null : Math.max(0, maxStarters - (starterCounts[id] ?? 0));
}

/** Takes the `classIds` of each confirmed entry. */
export function countStarters(entries: readonly Pick<Entry, 'classIds'>[]): StarterCounts {
  const counts = new Map<string, number>();
  for (const classId of entries.flatMap(({ classIds }) => classIds)) {
    counts.set(classId, (counts.get(classId) ?? 0) + 1);
  }
  return Object.fromEntries(counts);
}

export interface EntryCandidate {
  member: Pick<Member, 'id' | 'status'>;
  /** `null` if the horse does not exist. */
  horse: Pick<Horse, 'ownerMemberId' | 'riderMemberIds'> | null;
  tournament: EntryWindow;
  classIds: readonly string[];
  /** The records that exist for `classIds`. */
  classes: readonly TournamentClass[];
  /** The classes that the horse has a confirmed entry in, by any member. */
  enteredClassIds: readonly string[];
  starterCounts: StarterCounts;
}

export interface Rejection {
  reason: RejectionReason;
  classId: string | null;
}

/** Returns the first rule that the entry breaks, or `null` if it can be confirmed. */
export function findRejection(candidate: EntryCandidate, nowMs: number): Rejection | null {
  const entryReason = findEntryReason(candidate, nowMs);
  if (entryReason) return { reason: entryReason, classId: null };
  for (const classId of candidate.classIds) {
    const reason = findClassReason(candidate, classId);
    if (reason) return { reason, classId };
  }
  return null;
}

function findEntryReason(
  { member, horse, tournament }: EntryCandidate,
  nowMs: number,
): RejectionReason | null {
  if (member.status !== 'active') return 'membershipInactive';
  const windowState = getEntryWindowState(tournament, nowMs);
  if (windowState === 'deadlinePassed') return 'deadlinePassed';
  if (windowState !== 'open') return 'tournamentNotOpen';
  if (!horse || !isOwnerOrRider(horse, member.id)) return 'horseNotEligible';
  return null;
}

function findClassReason(
  { classes, enteredClassIds, starterCounts }: EntryCandidate,
  classId: string,
): RejectionReason | null {
  const tournamentClass = classes.find(({ id }) => id === classId);
  if (!tournamentClass) return 'classNotFound';
  if (enteredClassIds.includes(classId)) return 'duplicateEntry';
  if (getRemainingCapacity(tournamentClass, starterCounts) === 0) return 'classFull';
  return null;
}
