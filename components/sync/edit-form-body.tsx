import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FormBody } from '@/components/ui/form-body';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import type { EditSubmission } from '@/hooks/sync/use-edit-submission';
import { useErrorMessage } from '@/hooks/use-error-message';

interface EditFormBodyProps {
  submission: EditSubmission;
  hasChanges: boolean;
  onSave(): void;
  children: ReactNode;
}

/** The body of a form that queues an edit: fields, Save with its error, and the leave guard. */
export function EditFormBody({
  submission: { error, isBusy, isSaved },
  hasChanges,
  onSave,
  children,
}: EditFormBodyProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const footer = (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button label={t('common.save')} isBusy={isBusy} onPress={onSave} />
    </>
  );
  return (
    <>
      <FormBody footer={footer}>{children}</FormBody>
      <UnsavedChangesGuard hasChanges={hasChanges && !isSaved} />
    </>
  );
}
