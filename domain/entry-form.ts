import type { StarterCounts } from './entry';
import {
  getEntryWindowState,
  getRemainingCapacity,
  type EntryWindow,
  type EntryWindowState,
} from './entry-rules';
import { MAX_CLASSES_PER_ENTRY } from './limits';
import type { MemberStatus } from './member';
import type { TournamentClass } from './tournament';

export type EntryBlocker = Exclude<EntryWindowState | MemberStatus, 'open' | 'active'>;

/** Returns why the member cannot enter at `nowMs`, or `null` if they can. */
export function findEntryBlocker(
  tournament: EntryWindow,
  memberStatus: MemberStatus,
  nowMs: number,
): EntryBlocker | null {
  const windowState = getEntryWindowState(tournament, nowMs);
  if (windowState !== 'open') return windowState;
  return memberStatus === 'active' ? null : memberStatus;
}

export interface ClassOption extends TournamentClass {
  /** `null` if the class has no limit. */
  remainingCapacity: number | null;
  availability: 'available' | 'entered' | 'full';
}

export function getClassOptions(
  classes: readonly TournamentClass[],
  starterCounts: StarterCounts,
  enteredClassIds: readonly string[],
): ClassOption[] {
  return classes.map((tournamentClass): ClassOption => {
    const remainingCapacity = getRemainingCapacity(tournamentClass, starterCounts);
    const option = { ...tournamentClass, remainingCapacity };
    if (enteredClassIds.includes(option.id)) return { ...option, availability: 'entered' };
    return { ...option, availability: remainingCapacity === 0 ? 'full' : 'available' };
  });
}

export type EntryFormIssue =
  'horseRequired' | 'classRequired' | 'tooManyClasses' | 'conditionsRequired';

interface EntryFormValues {
  hasHorse: boolean;
  classCount: number;
  hasAcceptedConditions: boolean;
}

/** Returns the first issue in the form's order, or `null` if the entry can be submitted. */
export function findEntryFormIssue(values: EntryFormValues): EntryFormIssue | null {
  if (!values.hasHorse) return 'horseRequired';
  if (values.classCount === 0) return 'classRequired';
  if (values.classCount > MAX_CLASSES_PER_ENTRY) return 'tooManyClasses';
  return values.hasAcceptedConditions ? null : 'conditionsRequired';
}
