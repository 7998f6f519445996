import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import type { Edit } from '@/domain/edits';
import { usePendingEdits } from '@/hooks/sync/use-pending-edits';

/** Marks a record that has an edit which the server has not confirmed. */
export function PendingChip(): ReactNode {
  const { t } = useTranslation();
  return <Chip tone="muted" icon="cloud-upload" label={t('sync.pending')} />;
}

/** Shows a `PendingChip` while an edit for which `isRelevant` is true is pending. */
export function PendingMark({ isRelevant }: { isRelevant(edit: Edit): boolean }): ReactNode {
  const isPending = usePendingEdits().some(({ edit }) => isRelevant(edit));
  if (!isPending) return null;
  return (
    <Row>
      <PendingChip />
    </Row>
  );
}
