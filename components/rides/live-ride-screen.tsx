import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { RADIUS, SCREEN_MARGIN, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useAppServices } from '@/context/services-context';
import { useAppTheme } from '@/context/theme-context';
import type { Recording } from '@/domain/rides/recording';
import { useLocationFlow } from '@/hooks/rides/use-location-flow';
import { useViewSize } from '@/hooks/rides/use-view-size';
import { useGoBack } from '@/hooks/use-go-back';

import { LiveControls } from './live-controls';
import { LiveMap } from './live-map';
import { LiveReadout } from './live-readout';
import { LocationNotice } from './location-notice';
import { RecordingStatus, type LivePhase } from './recording-status';

interface LiveRideScreenProps {
  phase: LivePhase;
  recording: Recording;
  hasStorageError: boolean;
}

/** A full-screen map under a bottom panel. A GPS fix renders only the map and the figures. */
export function LiveRideScreen({
  phase,
  recording,
  hasStorageError,
}: LiveRideScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { recorder } = useAppServices();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const [panelSize, handlePanelLayout] = useViewSize();
  const [isFollowing, setIsFollowing] = useState(true);
  const resumeFlow = useLocationFlow((notice) => recorder.resume(notice));
  const paddingTop = Math.max(insets.top, SPACING.md) + SPACING.sm;
  const panelSurface = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Column
      fill
      gap="sm"
      justify="space-between"
      style={{ backgroundColor: colors.background, paddingTop }}
    >
      <LiveMap
        isRecording={phase === 'recording'}
        cameraMode={isFollowing ? 'follow' : 'free'}
        insets={{ top: paddingTop + TARGET_SIZE.minimum, bottom: panelSize.height }}
        onUserPan={() => setIsFollowing(false)}
      />
      <Row gap="sm" justify="space-between" style={styles.toolbar}>
        <IconButton icon="chevron-down" label={t('rides.live.minimize')} onPress={goBack} />
        <RecordingStatus phase={phase} />
        <IconButton
          icon={isFollowing ? 'locate' : 'navigate'}
          label={t('rides.live.recentre')}
          onPress={() => setIsFollowing(true)}
        />
      </Row>
      <Column
        gap="lg"
        onLayout={handlePanelLayout}
        style={[styles.panel, panelSurface, { paddingBottom: insets.bottom + SPACING.md }]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.readout}>
          {hasStorageError && (
            <Banner
              tone="danger"
              message={t('rides.live.storageError')}
              onPress={() => void recorder.retryStorage()}
            />
          )}
          {resumeFlow.problem && <LocationNotice problem={resumeFlow.problem} />}
          <LiveReadout phase={phase} recording={recording} />
        </ScrollView>
        <LiveControls phase={phase} startedAt={recording.startedAt} resumeFlow={resumeFlow} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SCREEN_MARGIN },
  panel: {
    flexShrink: 1,
    padding: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  readout: { gap: SPACING.md },
});
