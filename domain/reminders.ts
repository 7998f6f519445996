import dayjs from 'dayjs';

import type { Vaccination } from './animals';
import { addDays, getLocalDate, HOUR_MS, type IsoDate } from './dates';
import type { EntryDraft } from './entry-draft';
import { getDurationLimitAt, getLongRidePromptAt, type Recording } from './rides/recording';
import type { Tournament } from './tournament';
import { getInfluenzaExpiryDate, getLatestDoseDate } from './vaccination-status';

export const REMINDER_KINDS = ['influenza', 'tournament', 'draft', 'ride'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** iOS keeps at most 64 pending notifications. */
export const MAX_REMINDER_COUNT = 60;

/** Android can deliver late, so a reminder that is just due must not be cancelled as stale. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

const INFLUENZA_LEAD_DAYS = [30, 7];
const DEADLINE_LEAD_DAYS = 3;
const DRAFT_LEAD_DAYS = 1;

// Hours of the day in the phone's time zone.
const MORNING_HOUR = 9;
const EVENING_HOUR = 18;
const QUIET_START_HOUR = 22;
const QUIET_END_HOUR = 8;

type ReminderEvent =
  | { event: 'influenzaDue'; horseName: string; leadDays: number; expiryDate: IsoDate }
  | { event: 'entriesOpen' | 'entryDeadline'; tournamentName: string; deadlineMs: number }
  | { event: 'draftDeadline'; tournamentName: string; horseName: string; deadlineMs: number }
  | { event: 'longRide' };

export type Reminder = ReminderEvent & {
  /** `<kind>/<subjectId>/<occasion>`. It stays the same when the time or the text changes. */
  id: string;
  /** The id of the horse, tournament, draft or ride. */
  subjectId: string;
  triggerAtMs: number;
};

interface VaccinatedHorse {
  id: string;
  name: string;
  vaccinations: readonly Pick<Vaccination, 'vaccine' | 'date'>[];
}

export interface ReminderSources {
  horses: readonly VaccinatedHorse[];
  followedTournaments: readonly Tournament[];
  drafts: readonly Pick<EntryDraft, 'id' | 'tournament' | 'horseName'>[];
  recording: Recording | null;
}

/** Returns how the ids of all reminders of `kind`, or of one of its subjects, begin. */
export function getReminderIdPrefix(kind: ReminderKind, subjectId?: string): string {
  return subjectId === undefined ? `${kind}/` : `${kind}/${subjectId}/`;
}

function getIdentity(
  kind: ReminderKind,
  subjectId: string,
  occasion: string,
): Pick<Reminder, 'id' | 'subjectId'> {
  return { id: getReminderIdPrefix(kind, subjectId) + occasion, subjectId };
}

function getLocalInstant(date: IsoDate, hour: number): number {
  return dayjs(date).hour(hour).valueOf();
}

function getEveningBefore(instantMs: number, leadDays: number): number {
  return getLocalInstant(addDays(getLocalDate(instantMs), -leadDays), EVENING_HOUR);
}

/** Moves an instant that falls in the night to the following morning. */
function deferPastQuietHours(instantMs: number): number {
  const hour = dayjs(instantMs).hour();
  if (hour >= QUIET_END_HOUR && hour < QUIET_START_HOUR) return instantMs;
  const date = addDays(getLocalDate(instantMs), hour < QUIET_END_HOUR ? 0 : 1);
  return getLocalInstant(date, QUIET_END_HOUR);
}

function isPlannedOrOpen({ status }: Tournament): boolean {
  return status === 'planned' || status === 'open';
}

function deriveInfluenzaReminders({ id, name, vaccinations }: VaccinatedHorse): Reminder[] {
  const doseDate = getLatestDoseDate(vaccinations, 'influenza');
  if (doseDate === null) return [];
  const expiryDate = getInfluenzaExpiryDate(doseDate);
  return INFLUENZA_LEAD_DAYS.map((leadDays) => ({
    ...getIdentity('influenza', id, String(leadDays)),
    event: 'influenzaDue',
    triggerAtMs: getLocalInstant(addDays(expiryDate, -leadDays), MORNING_HOUR),
    horseName: name,
    leadDays,
    expiryDate,
  }));
}

function deriveTournamentReminders(tournament: Tournament): Reminder[] {
  if (!isPlannedOrOpen(tournament)) return [];
  const { id, name, entryOpensAt, entryDeadline } = tournament;
  const details = { tournamentName: name, deadlineMs: entryDeadline };
  const reminders: Reminder[] = [
    {
      ...getIdentity('tournament', id, 'open'),
      ...details,
      event: 'entriesOpen',
      triggerAtMs: deferPastQuietHours(entryOpensAt),
    },
    {
      ...getIdentity('tournament', id, 'deadline'),
      ...details,
      event: 'entryDeadline',
      triggerAtMs: getEveningBefore(entryDeadline, DEADLINE_LEAD_DAYS),
    },
  ];
  // A short entry window can end before the morning, or be shorter than the lead time.
  return reminders.filter(
    ({ triggerAtMs }) => triggerAtMs >= entryOpensAt && triggerAtMs < entryDeadline,
  );
}

function deriveDraftReminders(draft: ReminderSources['drafts'][number]): Reminder[] {
  const { id, tournament, horseName } = draft;
  if (!isPlannedOrOpen(tournament)) return [];
  return [
    {
      ...getIdentity('draft', id, 'deadline'),
      event: 'draftDeadline',
      triggerAtMs: getEveningBefore(tournament.entryDeadline, DRAFT_LEAD_DAYS),
      tournamentName: tournament.name,
      horseName,
      deadlineMs: tournament.entryDeadline,
    },
  ];
}

function deriveRideReminders(recording: Recording | null): Reminder[] {
  if (recording === null || recording.stopReason !== null) return [];
  const triggerAtMs = getLongRidePromptAt(recording);
  if (triggerAtMs >= getDurationLimitAt(recording)) return [];
  return [{ ...getIdentity('ride', recording.rideId, 'long'), event: 'longRide', triggerAtMs }];
}

/** Returns the member's reminders, soonest first, and at most `MAX_REMINDER_COUNT`. */
export function deriveReminders(
  { horses, followedTournaments, drafts, recording }: ReminderSources,
  disabledKinds: readonly ReminderKind[],
  nowMs: number,
): Reminder[] {
  const remindersByKind: Record<ReminderKind, Reminder[]> = {
    influenza: horses.flatMap(deriveInfluenzaReminders),
    tournament: followedTournaments.flatMap(deriveTournamentReminders),
    draft: drafts.flatMap(deriveDraftReminders),
    ride: deriveRideReminders(recording),
  };
  return REMINDER_KINDS.filter((kind) => !disabledKinds.includes(kind))
    .flatMap((kind) => remindersByKind[kind])
    .filter(({ triggerAtMs }) => triggerAtMs > nowMs - MAX_DELIVERY_DELAY_MS)
    .sort((left, right) => left.triggerAtMs - right.triggerAtMs || (left.id < right.id ? -1 : 1))
    .slice(0, MAX_REMINDER_COUNT);
}
