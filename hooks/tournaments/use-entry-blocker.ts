import { useTranslation } from 'react-i18next';

import { findEntryBlocker } from '@/domain/entry-form';
import type { Tournament } from '@/domain/tournament';
import { useFormatters } from '@/hooks/use-formatters';
import { useMember } from '@/hooks/use-member';

import { useEntryWindowNow } from './use-tournament';

/** Returns the sentence that says why the member cannot enter now, or `null` if they can. */
export function useEntryBlockerMessage(tournament: Tournament): string | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const nowMs = useEntryWindowNow(tournament);
  // Without the member record the server still refuses an inactive member.
  const blocker = findEntryBlocker(tournament, useMember().data?.status ?? 'active', nowMs);

  if (blocker === null) return null;
  if (blocker === 'notYetOpen' && nowMs >= tournament.entryOpensAt) {
    return t('tournaments.blockers.planned');
  }
  return t(`tournaments.blockers.${blocker}`, {
    opensAt: formatDate(tournament.entryOpensAt, 'dayMonthTime'),
    deadline: formatDate(tournament.entryDeadline, 'dayMonthTime'),
  });
}
