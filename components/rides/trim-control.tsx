import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { SPACING, TARGET_SIZE } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';
import { MINUTE_MS, SECOND_MS } from '@/domain/dates';
import type { TimeRange } from '@/domain/rides/track';
import { useRideFormatters } from '@/hooks/rides/use-ride-formatters';
import { useFormatters } from '@/hooks/use-formatters';

/** A shorter halt before Stop is dismounting, and not a ride that was left running. */
const MIN_SUGGESTED_TRIM_MINUTES = 5;

interface TrimControlProps {
  /** The untrimmed ride. */
  range: TimeRange;
  lastMovementAt: number | undefined;
  trimmedMinutes: number;
  onChange(trimmedMinutes: number): void;
}

/** Cuts whole minutes off the end of a ride, and always leaves some of it. */
export function TrimControl({
  range,
  lastMovementAt,
  trimmedMinutes,
  onChange,
}: TrimControlProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const { formatDuration } = useRideFormatters();
  const maxMinutes = Math.floor((range.endedAt - range.startedAt - SECOND_MS) / MINUTE_MS);
  const idleMinutes = Math.floor((range.endedAt - (lastMovementAt ?? range.endedAt)) / MINUTE_MS);
  const formatEnd = (minutes: number): string =>
    formatDate(range.endedAt - minutes * MINUTE_MS, 'time');
  const endLabel = t('rides.trim.endsAt', { time: formatEnd(trimmedMinutes) });
  const resetAction = { label: t('rides.trim.reset'), onPress: () => onChange(0) };
  if (maxMinutes < 1) return null;

  return (
    <Section
      icon="cut"
      title={t('rides.trim.title')}
      action={trimmedMinutes > 0 ? resetAction : undefined}
    >
      <Card style={styles.card}>
        <AppText variant="bodyStrong">{endLabel}</AppText>
        <AppText variant="caption" color="muted">
          {trimmedMinutes > 0
            ? t('rides.trim.trimmed', { duration: formatDuration(trimmedMinutes * 60) })
            : t('rides.trim.hint')}
        </AppText>
        <Row gap="sm" style={styles.controls}>
          <IconButton
            icon="remove"
            label={t('rides.trim.earlier')}
            isDisabled={trimmedMinutes >= maxMinutes}
            onPress={() => onChange(trimmedMinutes + 1)}
          />
          <Slider
            accessibilityLabel={t('rides.trim.slider')}
            aria-valuenow={maxMinutes - trimmedMinutes}
            aria-valuetext={endLabel}
            step={1}
            maximumValue={maxMinutes}
            value={maxMinutes - trimmedMinutes}
            onValueChange={(value) => onChange(maxMinutes - value)}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.border}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
          <IconButton
            icon="add"
            label={t('rides.trim.later')}
            isDisabled={trimmedMinutes === 0}
            onPress={() => onChange(trimmedMinutes - 1)}
          />
        </Row>
        {idleMinutes >= MIN_SUGGESTED_TRIM_MINUTES && trimmedMinutes !== idleMinutes && (
          <Button
            variant="link"
            label={t('rides.trim.toLastMovement', { time: formatEnd(idleMinutes) })}
            onPress={() => onChange(idleMinutes)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  controls: { marginTop: SPACING.xs },
  slider: { flex: 1, height: TARGET_SIZE.minimum },
});
