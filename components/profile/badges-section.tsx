import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ConchoMark } from '@/components/ui/concho-mark';
import { Row } from '@/components/ui/layout';
import { MessageCard } from '@/components/ui/message-card';
import { Section } from '@/components/ui/section';
import { SectionFallback } from '@/components/ui/section-fallback';
import { SPACING } from '@/constants/theme';
import type { Badge } from '@/domain/awards';
import { useBadges } from '@/hooks/profile/use-badges';
import { getConchoMetal } from '@/utils/concho-metal';

import { BadgeSheet } from './badge-sheet';

const COLUMN_COUNT = 3;
const CONCHO_SIZE = 58;

function BadgeTile({ badge, onPress }: { badge: Badge; onPress(): void }): ReactNode {
  return (
    <View style={styles.cell}>
      <Card style={styles.tile} onPress={onPress}>
        <ConchoMark size={CONCHO_SIZE} metal={getConchoMetal(badge.level)} />
        <AppText variant="label" align="center" numberOfLines={2} style={styles.title}>
          {badge.title}
        </AppText>
        <AppText variant="caption" color="muted" align="center" numberOfLines={1}>
          {badge.level}
        </AppText>
      </Card>
    </View>
  );
}

export function BadgesSection(): ReactNode {
  const { t } = useTranslation();
  const query = useBadges();
  const [isExpanded, setIsExpanded] = useState(false);
  const [openBadge, setOpenBadge] = useState<Badge | null>(null);
  const badges = query.data ?? [];
  const count = badges.length;
  const toggle = {
    label: isExpanded ? t('profile.badges.showFewer') : t('profile.showAll', { count }),
    accessibilityLabel: isExpanded ? undefined : t('profile.badges.showAllLabel', { count }),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Section
      icon="ribbon"
      title={t('profile.badges.title')}
      action={count > COLUMN_COUNT ? toggle : undefined}
    >
      {query.data === undefined && <SectionFallback query={query} />}
      {query.data?.length === 0 && <MessageCard message={t('profile.badges.empty')} />}
      {count > 0 && (
        <Row wrap align="stretch" style={styles.grid}>
          {badges.slice(0, isExpanded ? count : COLUMN_COUNT).map((badge) => (
            <BadgeTile key={badge.id} badge={badge} onPress={() => setOpenBadge(badge)} />
          ))}
        </Row>
      )}
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => setOpenBadge(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.xs },
  // Rounded down, so that three cells never exceed the row and wrap.
  cell: { width: '33.33%', padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  title: { paddingTop: SPACING.xs },
});
