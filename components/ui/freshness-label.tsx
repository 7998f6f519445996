import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate, MINUTE_MS } from '@/domain/dates';
import type { QueryStatus } from '@/hooks/use-cached-query';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import type { Clock } from '@/types/adapters';

import { AppText, type AppTextProps } from './app-text';

/** React Query stamps its data with this clock. */
const QUERY_CLOCK: Clock = { getNow: () => Date.now() };

interface FreshnessLabelProps extends Pick<AppTextProps, 'align'> {
  query: QueryStatus;
}

function useFreshnessText({ updatedAtMs, error }: QueryStatus): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const nowMs = useNow({ clock: QUERY_CLOCK });

  if (updatedAtMs === null) {
    if (!isOnline) return t('common.freshness.offline');
    return t(error ? 'common.freshness.failed' : 'common.freshness.loading');
  }
  const time =
    getLocalDate(updatedAtMs) === getLocalDate(nowMs)
      ? t('common.freshness.today', { time: formatDate(updatedAtMs, 'time') })
      : formatDate(updatedAtMs, 'dayMonthTime');
  if (!isOnline) return t('common.freshness.offlineSince', { time });
  if (error) return t('common.freshness.failedSince', { time });
  const ageMinutes = Math.floor((nowMs - updatedAtMs) / MINUTE_MS);
  if (ageMinutes < 1) return t('common.freshness.justNow');
  if (ageMinutes < 60) return t('common.freshness.minutesAgo', { count: ageMinutes });
  return t('common.freshness.at', { time });
}

/** The "last updated" line under a screen's title. */
export function FreshnessLabel({ query, align }: FreshnessLabelProps): ReactNode {
  const text = useFreshnessText(query);
  return (
    <AppText variant="caption" color="muted" align={align}>
      {text}
    </AppText>
  );
}
