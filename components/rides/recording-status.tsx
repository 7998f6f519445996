import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { RADIUS, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useAppServices } from '@/context/services-context';
import { useAppTheme } from '@/context/theme-context';
import { SECOND_MS } from '@/domain/dates';
import { getGpsQuality } from '@/domain/rides/live-track';
import { useNow } from '@/hooks/use-now';

export type LivePhase = 'recording' | 'paused' | 'interrupted';

const PHASE_ICONS = { recording: 'ellipse', paused: 'pause', interrupted: 'alert-circle' } as const;

/** The pill over the map, with the phase and the quality of the GPS signal. */
export function RecordingStatus({ phase }: { phase: LivePhase }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const nowMs = useNow({ intervalMs: 2 * SECOND_MS });
  const quality = useStore(useAppServices().recorder.liveStore, (live) =>
    getGpsQuality(live.lastFix, nowMs),
  );
  const isRecording = phase === 'recording';

  return (
    <Row
      accessible
      role="status"
      gap="sm"
      style={[styles.pill, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Icon
        name={PHASE_ICONS[phase]}
        size={isRecording ? SPACING.sm : 'sm'}
        color={isRecording ? 'danger' : 'warning'}
      />
      <AppText variant="label">
        {t(`rides.live.${phase}`)}
        {isRecording && (
          <AppText variant="label" color={quality === 'good' ? 'text' : 'warning'}>
            {` · ${t(`rides.live.gps.${quality}`)}`}
          </AppText>
        )}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: TARGET_SIZE.minimum,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
