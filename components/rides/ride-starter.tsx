import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { useAppServices } from '@/context/services-context';
import { useLocationFlow } from '@/hooks/rides/use-location-flow';
import { useRecorderState } from '@/hooks/rides/use-recorder-state';
import { useHorseSelection } from '@/hooks/rides/use-ride-horses';

import { RideHorsePicker } from './horse-picker';
import { LocationNotice } from './location-notice';
import { PermissionSheet } from './permission-sheet';
import { RecordingLink } from './recording-link';

/** The horse picker and Start, or the way back to a ride that is not saved yet. */
export function RideStarter(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { recorder } = useAppServices();
  const state = useRecorderState();
  const { horseId, isLoading: isLoadingHorse, selectHorse } = useHorseSelection();
  const flow = useLocationFlow(async (notice) => {
    await recorder.start(horseId, notice);
    router.navigate('/recording');
  });

  if ('recording' in state) return <RecordingLink phase={state.phase} />;
  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch">
        <RideHorsePicker horseId={horseId} onSelect={selectHorse} />
        <Button
          icon="play"
          label={t('rides.start')}
          isDisabled={flow.problem !== null}
          isBusy={
            state.phase === 'loading' || isLoadingHorse || (flow.isBusy && flow.step === null)
          }
          onPress={flow.begin}
          style={styles.start}
        />
      </Row>
      {flow.problem && <LocationNotice problem={flow.problem} />}
      <PermissionSheet flow={flow} />
    </Column>
  );
}

const styles = StyleSheet.create({ start: { flex: 1 } });
