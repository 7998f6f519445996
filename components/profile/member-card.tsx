import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip, type ChipProps } from '@/components/ui/chip';
import { ConchoMark } from '@/components/ui/concho-mark';
import { Figure } from '@/components/ui/figure';
import { HeroCard } from '@/components/ui/hero-card';
import { Column, Row } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import { groupAchievementsByYear } from '@/domain/achievement-years';
import { getYear } from '@/domain/dates';
import type { Member, MemberStatus } from '@/domain/member';
import { useAchievements } from '@/hooks/profile/use-achievements';
import { useYearRideTime } from '@/hooks/rides/use-year-ride-time';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-now';

const WATERMARK_SIZE = 190;
const UNKNOWN_VALUE = '–';

const STATUS_APPEARANCES: Record<MemberStatus, Omit<ChipProps, 'label'>> = {
  active: { icon: 'checkmark-circle', tone: 'success' },
  lapsed: { icon: 'time', tone: 'warning' },
  suspended: { icon: 'ban', tone: 'danger' },
};

function RideTimeFigure(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const seconds = useYearRideTime().data;
  const label = t('profile.card.rideTime');

  if (seconds === undefined) return <Figure value={UNKNOWN_VALUE} label={label} />;
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  return hours === 0 && minutes > 0 ? (
    <Figure value={formatNumber(minutes)} unit={t('profile.card.minutes')} label={label} />
  ) : (
    <Figure value={formatNumber(hours)} unit={t('profile.card.hours')} label={label} />
  );
}

function YearFigures({ year }: { year: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { data } = useAchievements();
  const results = groupAchievementsByYear(data ?? []).find((group) => group.year === year);
  const formatFigure = (value = 0): string => (data ? formatNumber(value) : UNKNOWN_VALUE);
  return (
    <Row gap="sm" align="flex-start">
      <Figure
        value={formatFigure(results?.achievements.length)}
        label={t('profile.card.placings')}
      />
      <Figure value={formatFigure(results?.totalPoints)} label={t('profile.card.points')} />
      <RideTimeFigure />
    </Row>
  );
}

export function MemberCard({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const year = getYear(useToday());
  return (
    <HeroCard
      watermark={
        <View style={styles.watermark}>
          <ConchoMark size={WATERMARK_SIZE} />
        </View>
      }
    >
      <Row gap="sm" justify="space-between" wrap>
        <AppText variant="overline" color="muted">
          {t('profile.card.title', { year })}
        </AppText>
        <Chip label={t(`profile.status.${member.status}`)} {...STATUS_APPEARANCES[member.status]} />
      </Row>
      <Column style={styles.identity}>
        <AppText variant="hero">{`${member.firstName} ${member.lastName}`}</AppText>
        <AppText variant="caption" color="muted">
          {`${t('profile.card.numberPrefix')} `}
          <AppText variant="label" color="muted">
            {member.memberNo}
          </AppText>
          {member.club ? ` · ${member.club}` : null}
        </AppText>
      </Column>
      <YearFigures year={year} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  watermark: { marginRight: -WATERMARK_SIZE / 4, marginBottom: -WATERMARK_SIZE / 4 },
  identity: { paddingTop: SPACING.sm },
});
