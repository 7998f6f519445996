import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassRow } from '@/components/tournaments/class-row';
import { MY_ENTRIES_ROUTE } from '@/components/tournaments/tab-segments';
import { RowGroup } from '@/components/ui/card';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Section } from '@/components/ui/section';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useShowToast } from '@/context/toast-context';
import { useEntryForm, type EntryFormSource } from '@/hooks/entries/use-entry-form';
import { useEntrySubmission } from '@/hooks/entries/use-entry-submission';
import { useEntryBlockerMessage } from '@/hooks/tournaments/use-entry-blocker';

import { CheckBox } from './check-box';
import { EntryFormFooter } from './entry-form-footer';
import { FeeChangeSheet } from './fee-change-sheet';
import { HorseOptions } from './horse-options';
import { InfluenzaWarning } from './influenza-warning';

export function EntryForm(source: EntryFormSource): ReactNode {
  const { tournament, horses } = source;
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const blockerMessage = useEntryBlockerMessage(tournament);
  const form = useEntryForm(source);
  const submission = useEntrySubmission(form.entryId);
  const { outcome, feeChange, isSubmitting } = submission;
  const isFinished = outcome !== undefined && outcome.kind !== 'feesChanged';

  const leaveForm = useEffectEvent(() => {
    if (outcome?.kind === 'answered') {
      router.replace({ pathname: '/entry/[id]/receipt', params: { id: form.entryId } });
    } else {
      showToast(t('entries.draft.saved'));
      router.dismissTo(MY_ENTRIES_ROUTE);
    }
  });
  useEffect(() => {
    if (isFinished && isFocused) leaveForm();
  }, [isFinished, isFocused]);

  return (
    <>
      <ScrollBody>
        <Section icon="horse" title={t('entries.form.horse')}>
          <HorseOptions
            horses={horses}
            selectedId={form.horse?.id}
            onSelect={(horseId) => {
              if (!isSubmitting) form.selectHorse(horseId);
            }}
          />
          {form.horse && <InfluenzaWarning horse={form.horse} endDate={tournament.endDate} />}
        </Section>
        <Section icon="trophy" title={t('tournaments.classes.title')}>
          <RowGroup>
            {form.classOptions.map((option) => {
              const isChecked = form.selectedClasses.includes(option);
              return (
                <ClassRow
                  key={option.id}
                  option={option}
                  role="checkbox"
                  aria-checked={isChecked}
                  disabled={option.availability !== 'available' || isSubmitting}
                  leading={<CheckBox isChecked={isChecked} availability={option.availability} />}
                  onPress={() => form.toggleClass(option.id)}
                />
              );
            })}
          </RowGroup>
        </Section>
      </ScrollBody>
      <EntryFormFooter form={form} submission={submission} blockerMessage={blockerMessage} />
      {feeChange && (
        <FeeChangeSheet
          feeChange={feeChange}
          onAccept={submission.submitDraft}
          onClose={submission.clearOutcome}
        />
      )}
      <UnsavedChangesGuard hasChanges={form.hasChanges && !isFinished} />
    </>
  );
}
