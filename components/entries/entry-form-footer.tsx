import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FieldMessage } from '@/components/ui/field-message';
import { Column, Row } from '@/components/ui/layout';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { getTotalCents } from '@/domain/entry-rules';
import { MAX_CLASSES_PER_ENTRY } from '@/domain/limits';
import type { EntryFormState } from '@/hooks/entries/use-entry-form';
import type { EntrySubmission } from '@/hooks/entries/use-entry-submission';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';

import { ConditionsConsent } from './conditions-consent';

interface EntryFormFooterProps {
  form: EntryFormState;
  submission: EntrySubmission;
  blockerMessage: string | null;
}

export function EntryFormFooter(props: EntryFormFooterProps): ReactNode {
  const { form, submission, blockerMessage } = props;
  const { t } = useTranslation();
  const { formatEuros } = useFormatters();
  const isOnline = useIsOnline();
  const issueMessage =
    form.issue && t(`entries.form.issues.${form.issue}`, { limit: MAX_CLASSES_PER_ENTRY });

  const submitForm = (): void => {
    const draft = form.validateDraft();
    if (draft) submission.submitDraft(draft);
  };

  return (
    <ScreenFooter isRaised>
      <Column>
        <ConditionsConsent
          isChecked={form.hasAcceptedConditions}
          onToggle={form.toggleConditions}
        />
        <FieldMessage
          error={blockerMessage ?? issueMessage ?? submission.errorMessage ?? undefined}
          hint={isOnline ? undefined : t('entries.form.offline')}
        />
      </Column>
      <Row gap="md">
        <Column accessible aria-live="polite" style={styles.total}>
          <AppText variant="figure">{formatEuros(getTotalCents(form.selectedClasses))}</AppText>
          <AppText variant="caption" color="muted">
            {t('entries.form.summary', { count: form.selectedClasses.length })}
          </AppText>
        </Column>
        <Column fill>
          <Button
            label={t(isOnline ? 'entries.form.submit' : 'entries.form.saveDraft')}
            isDisabled={blockerMessage !== null}
            isBusy={submission.isSubmitting}
            onPress={submitForm}
          />
        </Column>
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ total: { width: '38%' } });
