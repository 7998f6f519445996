import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { FormBody } from '@/components/ui/form-body';
import { FormField } from '@/components/ui/form-field';
import { Screen, StackHeader } from '@/components/ui/screen';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { MINUTE_MS } from '@/domain/dates';
import { notesFormSchema } from '@/domain/notes-form';
import type { Recording } from '@/domain/rides/recording';
import { analyzeTrack } from '@/domain/rides/statistics';
import type { Track } from '@/domain/rides/track';
import { useNotesAutosave } from '@/hooks/rides/use-notes-draft';
import { useRideFormatters } from '@/hooks/rides/use-ride-formatters';
import { useHorseName } from '@/hooks/rides/use-ride-horses';
import { useSaveRecording } from '@/hooks/rides/use-save-recording';
import { useTrimmedTrack } from '@/hooks/rides/use-trimmed-track';

import { RideOverview } from './ride-overview';
import { SummaryActions } from './summary-actions';
import { TrimControl } from './trim-control';

interface RideSummaryScreenProps {
  recording: Recording;
  track: Track;
  storedNotes: string;
}

export function RideSummaryScreen({
  recording,
  track,
  storedNotes,
}: RideSummaryScreenProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useRideFormatters();
  const horseName = useHorseName()(recording.horseId);
  const saving = useSaveRecording();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(notesFormSchema),
    mode: 'onChange',
    defaultValues: { notes: storedNotes },
  });
  const typedNotes = useWatch({ control, name: 'notes' });
  const autosave = useNotesAutosave(recording.rideId, typedNotes);
  const [trimmedMinutes, setTrimmedMinutes] = useState(0);
  const endedAt = track.endedAt - trimmedMinutes * MINUTE_MS;
  const { range, route, totals } = useTrimmedTrack(track, endedAt);
  const lastStep = analyzeTrack(track).stepsBySegment.flat().at(-1);
  const { stopReason } = recording;

  const actions = (
    <SummaryActions
      totals={totals}
      isSaving={saving.isPending}
      saveError={saving.error}
      onSave={() => void handleSubmit(({ notes }) => saving.mutate({ notes, endedAt }))()}
    />
  );
  return (
    <Screen>
      <StackHeader
        title={horseName ?? t('rides.summary.title')}
        subtitle={formatTimeRange(range)}
      />
      <FormBody footer={actions}>
        {stopReason && stopReason !== 'member' && (
          <Banner tone="warning" message={t(`rides.summary.stopReason.${stopReason}`)} />
        )}
        <RideOverview route={route} totals={totals} />
        <FormField
          control={control}
          name="notes"
          label={t('rides.notes.title')}
          placeholder={t('rides.notes.placeholder')}
          multiline
        />
        <TrimControl
          range={track}
          lastMovementAt={lastStep?.to.timestampMs}
          trimmedMinutes={trimmedMinutes}
          onChange={setTrimmedMinutes}
        />
      </FormBody>
      <UnsavedChangesGuard
        hasChanges={(autosave.hasFailed && typedNotes !== storedNotes) || trimmedMinutes > 0}
      />
    </Screen>
  );
}
