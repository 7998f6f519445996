import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useMemberServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { useErrorMessage } from '@/hooks/use-error-message';
import { getTournamentResource } from '@/services/tournaments/tournament-resources';

import { useFollowedTournamentIds } from './use-followed-tournament-ids';

export function useToggleFollow(tournamentId: string): {
  isFollowed: boolean;
  toggleFollow(): void;
} {
  const { t } = useTranslation();
  const services = useMemberServices();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const isFollowed = useFollowedTournamentIds().includes(tournamentId);

  const { mutate } = useMutation({
    mutationFn: async (shouldFollow: boolean) => {
      if (shouldFollow) {
        // A copy from the calendar is only in memory, and the reminders need it after a restart.
        const resource = getTournamentResource(services, tournamentId);
        await services.cache.updateData(resource, (tournament) => tournament);
      }
      await services.followedTournamentIds.updateValue((ids) => {
        const otherIds = ids.filter((id) => id !== tournamentId);
        return shouldFollow ? [...otherIds, tournamentId] : otherIds;
      });
    },
    onSuccess: (_result, shouldFollow) =>
      showToast(t(shouldFollow ? 'tournaments.follow.added' : 'tournaments.follow.removed')),
    onError: (error) => showToast(getErrorMessage(error), 'danger'),
  });
  return { isFollowed, toggleFollow: () => mutate(!isFollowed) };
}
