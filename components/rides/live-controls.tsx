import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import { useAdapters, useAppServices } from '@/context/services-context';
import type { LocationFlow } from '@/hooks/rides/use-location-flow';
import { useIsLongRidePromptDue } from '@/hooks/rides/use-long-ride-prompt';

import { LongRideSheet } from './long-ride-sheet';
import { PermissionSheet } from './permission-sheet';
import type { LivePhase } from './recording-status';

interface LiveControlsProps {
  phase: LivePhase;
  startedAt: number;
  resumeFlow: LocationFlow;
}

/** Pause or Resume, and Stop, sized for gloves. */
export function LiveControls({ phase, startedAt, resumeFlow }: LiveControlsProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const { recorder } = useAppServices();
  const isPromptDue = useIsLongRidePromptDue();
  const isRecording = phase === 'recording';
  const pause = (): void => {
    device.playHaptic('impact');
    void recorder.pause();
  };
  const stop = (): void => {
    device.playHaptic('impact');
    void recorder.stop();
  };

  return (
    <Row gap="md" align="stretch">
      <Button
        size="large"
        icon={isRecording ? 'pause' : 'play'}
        label={t(isRecording ? 'rides.live.pause' : 'rides.live.resume')}
        isDisabled={!isRecording && resumeFlow.problem !== null}
        onPress={isRecording ? pause : resumeFlow.begin}
        style={styles.control}
      />
      <Button
        size="large"
        variant="secondary"
        icon={phase === 'interrupted' ? 'flag' : 'stop'}
        iconColor={phase === 'interrupted' ? 'text' : 'danger'}
        label={t(phase === 'interrupted' ? 'rides.recovery.finish' : 'rides.live.stop')}
        onPress={stop}
        style={styles.control}
      />
      {isPromptDue ? (
        <LongRideSheet startedAt={startedAt} onStop={stop} />
      ) : (
        <PermissionSheet flow={resumeFlow} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ control: { flex: 1, paddingHorizontal: SPACING.xs } });
