import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, type ChipProps } from '@/components/ui/chip';
import { countDaysBetween, getLocalDate } from '@/domain/dates';
import { getEntryWindowState, type EntryWindowState } from '@/domain/entry-rules';
import type { Tournament } from '@/domain/tournament';
import { useFormatters } from '@/hooks/use-formatters';

const CLOSING_SOON_DAYS = 3;

const APPEARANCES: Record<EntryWindowState, Omit<ChipProps, 'label'>> = {
  open: { icon: 'lock-open', tone: 'success' },
  notYetOpen: { icon: 'hourglass-outline', tone: 'muted' },
  deadlinePassed: { icon: 'lock-closed', tone: 'muted' },
  closed: { icon: 'lock-closed', tone: 'muted' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
  finished: { icon: 'flag', tone: 'muted' },
};

interface EntryWindowChipProps {
  tournament: Tournament;
  nowMs: number;
}

export function EntryWindowChip({ tournament, nowMs }: EntryWindowChipProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { entryOpensAt, entryDeadline } = tournament;
  const state = getEntryWindowState(tournament, nowMs);

  if (state === 'notYetOpen' && nowMs < entryOpensAt) {
    const date = formatDate(entryOpensAt, 'dayMonth');
    return <Chip {...APPEARANCES[state]} label={t('tournaments.status.opens', { date })} />;
  }
  if (state !== 'open') {
    return <Chip {...APPEARANCES[state]} label={t(`tournaments.status.${state}`)} />;
  }
  const dayCount = countDaysBetween(getLocalDate(nowMs), getLocalDate(entryDeadline));
  if (dayCount > CLOSING_SOON_DAYS) {
    const date = formatDate(entryDeadline, 'dayMonth');
    return <Chip {...APPEARANCES.open} label={t('tournaments.status.open', { date })} />;
  }
  const label =
    dayCount === 0
      ? t('tournaments.status.closesToday', { time: formatDate(entryDeadline, 'time') })
      : t('tournaments.status.closesSoon', { count: dayCount });
  return <Chip icon="time" tone="warning" label={label} />;
}
