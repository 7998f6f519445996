import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/layout';
import { GroupHeading } from '@/components/ui/section';
import type { AchievementYear } from '@/domain/achievement-years';
import { useFormatters } from '@/hooks/use-formatters';

export function AchievementYearHeading({ group }: { group: AchievementYear }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const points = t('profile.achievements.points', {
    count: group.totalPoints,
    points: formatNumber(group.totalPoints),
  });
  return (
    <Row gap="sm" align="baseline" justify="space-between">
      <GroupHeading title={String(group.year)} />
      <AppText variant="caption" color="muted">
        {t('profile.achievements.yearSummary', {
          count: group.achievements.length,
          points,
        })}
      </AppText>
    </Row>
  );
}
