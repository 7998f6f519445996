import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { getEntryPlacings, type TournamentEntry } from '@/domain/entry-list';
import { useAllEntries } from '@/hooks/entries/use-entries';
import { useAchievements } from '@/hooks/profile/use-achievements';
import { useFormatters } from '@/hooks/use-formatters';

export function PlacingSection({ entry }: { entry: TournamentEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const entries = useAllEntries().data ?? [];
  const placings = getEntryPlacings(entry, entries, useAchievements().data ?? []);

  if (placings.length === 0) return null;
  return (
    <Section icon="ribbon" title={t('entries.detail.placings')}>
      <RowGroup>
        {placings.map(({ id, className, placing, points }) => (
          <ListRow
            key={id}
            title={className}
            subtitle={t('entries.detail.points', { points: formatNumber(points) })}
            trailing={
              <Chip icon="ribbon" tone="accent" label={t('entries.detail.place', { placing })} />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
