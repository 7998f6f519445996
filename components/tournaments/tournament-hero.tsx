import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { HeroCard } from '@/components/ui/hero-card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import type { Tournament } from '@/domain/tournament';
import { getRegionName, useRegions } from '@/hooks/tournaments/use-regions';
import { useFormatters } from '@/hooks/use-formatters';

import { EntryWindowChip } from './entry-window-chip';

const WATERMARK_SIZE = 140;
/** Longer names are set smaller, so that a German compound fits on a line of a small phone. */
const LONG_NAME_LENGTH = 30;

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="sm">
      <Icon name={icon} size="sm" color="muted" />
      <AppText>{text}</AppText>
    </Row>
  );
}

interface TournamentHeroProps {
  tournament: Tournament;
  isEntered: boolean;
  nowMs: number;
}

export function TournamentHero({ tournament, isEntered, nowMs }: TournamentHeroProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { name, regionId, startDate, endDate, venueCity } = tournament;
  const regionName = getRegionName(useRegions(), regionId);

  return (
    <HeroCard watermark={<Icon name="trophy" size={WATERMARK_SIZE} />}>
      <Column gap="xs">
        <AppText variant="overline" color="muted">
          {regionName ?? t('tournaments.detail.title')}
        </AppText>
        <AppText variant={name.length > LONG_NAME_LENGTH ? 'heading' : 'hero'} role="heading">
          {name}
        </AppText>
      </Column>
      <Column gap="xs">
        <Fact icon="calendar-outline" text={formatDateRange(startDate, endDate, 'date')} />
        <Fact icon="location-outline" text={venueCity} />
      </Column>
      <Row wrap gap="sm">
        <EntryWindowChip tournament={tournament} nowMs={nowMs} />
        {isEntered && (
          <Chip icon="checkmark" tone="accent" label={t('tournaments.status.entered')} />
        )}
      </Row>
    </HeroCard>
  );
}
