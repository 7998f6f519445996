import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useAppServices } from '@/context/services-context';
import { MIN_BONUS_MOVING_SECONDS } from '@/domain/rides/bonus';
import type { Recording } from '@/domain/rides/recording';
import { useHorseName } from '@/hooks/rides/use-ride-horses';
import { useStopwatch } from '@/hooks/rides/use-stopwatch';
import { useFormatters } from '@/hooks/use-formatters';

import type { LivePhase } from './recording-status';
import { RideFigures } from './ride-figures';

interface LiveReadoutProps {
  phase: LivePhase;
  recording: Recording;
}

function Stopwatch({ phase, recording }: LiveReadoutProps): ReactNode {
  const { t } = useTranslation();
  const elapsedTime = useStopwatch(recording);
  const horseName = useHorseName()(recording.horseId);
  const label = t('rides.figures.elapsed');
  return (
    <Column accessible role="timer">
      <AppText variant="timer" align="center" color={phase === 'paused' ? 'muted' : 'text'}>
        {elapsedTime}
      </AppText>
      <AppText variant="caption" color="muted" align="center" numberOfLines={1}>
        {horseName ? `${label} · ${horseName}` : label}
      </AppText>
    </Column>
  );
}

function InterruptionMessage({ startedAt }: { startedAt: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Column gap="xs">
      <AppText variant="heading" role="heading" align="center">
        {t('rides.recovery.title')}
      </AppText>
      <AppText color="muted" align="center">
        {t('rides.recovery.message', { start: formatDate(startedAt, 'dayMonthTime') })}
      </AppText>
    </Column>
  );
}

function BonusProgress({ movingSeconds }: { movingSeconds: number }): ReactNode {
  const { t } = useTranslation();
  const label = t('rides.live.progress', { minutes: Math.floor(movingSeconds / 60) });
  return (
    <Column gap="xs">
      <ProgressBar
        color="route"
        label={label}
        fraction={movingSeconds / MIN_BONUS_MOVING_SECONDS}
      />
      <AppText aria-hidden variant="caption" color="muted" align="center">
        {label}
      </AppText>
    </Column>
  );
}

/** The time and the provisional totals of the running ride. */
export function LiveReadout({ phase, recording }: LiveReadoutProps): ReactNode {
  const totals = useStore(useAppServices().recorder.liveStore);
  const isInterrupted = phase === 'interrupted';
  return (
    <Column gap="md">
      {isInterrupted ? (
        <InterruptionMessage startedAt={recording.startedAt} />
      ) : (
        <Stopwatch phase={phase} recording={recording} />
      )}
      <RideFigures totals={totals} lastFigure={isInterrupted ? 'movingTime' : 'bonus'} />
      {!isInterrupted && totals.bonusMinutes === 0 && (
        <BonusProgress movingSeconds={totals.movingSeconds} />
      )}
    </Column>
  );
}
