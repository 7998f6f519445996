import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { RowGroup } from '@/components/ui/card';
import { HeroCard } from '@/components/ui/hero-card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';

const WATERMARK_SIZE = 132;

const FACTS = [
  { key: 'bonus', icon: 'ribbon' },
  { key: 'breaks', icon: 'cafe' },
  { key: 'offline', icon: 'cloud-offline' },
] as const;

/** Replaces the bonus hours for a member with no ride. It is short, so that Start stays in view. */
export function RideIntro(): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard watermark={<Icon name="horse" size={WATERMARK_SIZE} />}>
      <Row gap="md">
        <IconTile icon="navigate" />
        <AppText variant="heading" role="heading">
          {t('rides.history.emptyTitle')}
        </AppText>
      </Row>
      <AppText color="muted">{t('rides.history.emptyMessage')}</AppText>
    </HeroCard>
  );
}

export function RideFacts(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section icon="information-circle" title={t('rides.facts.title')}>
      <RowGroup>
        {FACTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} />}
            title={t(`rides.facts.${key}.title`)}
            subtitle={t(`rides.facts.${key}.message`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
