import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useMemberServices } from '@/context/services-context';
import { DAY_MS } from '@/domain/dates';
import {
  deriveReminders,
  getReminderIdPrefix,
  REMINDER_KINDS,
  type ReminderKind,
  type ReminderSources,
} from '@/domain/reminders';
import { useHorses } from '@/hooks/animals/use-horses';
import { useEntryDrafts } from '@/hooks/entries/use-entry-drafts';
import { useRecorderState } from '@/hooks/rides/use-recorder-state';
import { usePreferences } from '@/hooks/settings/use-preferences';
import { useCachedQueries } from '@/hooks/use-cached-query';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import type { ReminderPlan } from '@/services/reminders/reminder-scheduler';
import { getTournamentResource } from '@/services/tournaments/tournament-resources';
import { formatReminder } from '@/utils/reminder-notification';

interface ObservedSources {
  sources: ReminderSources;
  unloadedIdPrefixes: Record<ReminderKind, string[]>;
}

function useReminderSources(): ObservedSources {
  const services = useMemberServices();
  const horses = useHorses().data;
  const drafts = useEntryDrafts();
  const areDraftsLoaded = useStore(services.entryDrafts.store, (state) => state.isLoaded);
  const followed = useStore(services.followedTournamentIds.store);
  // The queries tell a deleted tournament (`null`) from one that has not loaded (`undefined`).
  const tournaments = useCachedQueries(
    followed.value.map((id) => ({ ...getTournamentResource(services, id), freshMs: DAY_MS })),
  ).map(({ data }) => data);
  const recorderState = useRecorderState();
  const unloadedIds = followed.value.filter((_id, index) => tournaments[index] === undefined);

  return {
    sources: {
      horses: horses ?? [],
      followedTournaments: tournaments.flatMap((tournament) => tournament ?? []),
      drafts,
      recording: 'recording' in recorderState ? recorderState.recording : null,
    },
    unloadedIdPrefixes: {
      influenza: horses ? [] : [getReminderIdPrefix('influenza')],
      tournament: followed.isLoaded
        ? unloadedIds.map((id) => getReminderIdPrefix('tournament', id))
        : [getReminderIdPrefix('tournament')],
      draft: areDraftsLoaded ? [] : [getReminderIdPrefix('draft')],
      ride: recorderState.phase === 'loading' ? [getReminderIdPrefix('ride')] : [],
    },
  };
}

/** Returns the notifications that the member's data, switches and language call for. */
export function useReminderPlan(): ReminderPlan {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { disabledReminderKinds } = usePreferences();
  const { sources, unloadedIdPrefixes } = useReminderSources();
  const reminders = deriveReminders(sources, disabledReminderKinds, useNow());
  const enabledKinds = REMINDER_KINDS.filter((kind) => !disabledReminderKinds.includes(kind));

  return {
    notifications: reminders.map((reminder) => formatReminder(reminder, t, formatters)),
    unloadedIdPrefixes: enabledKinds.flatMap((kind) => unloadedIdPrefixes[kind]),
    channelName: t('reminders.title'),
  };
}
