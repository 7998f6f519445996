import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import type { PendingEdit } from '@/domain/edits';
import { useEditDescription } from '@/hooks/sync/use-edit-description';

import { EditSummary } from './edit-summary';

export function PendingEditCard({ pendingEdit }: { pendingEdit: PendingEdit }): ReactNode {
  const { text } = useEditDescription(pendingEdit.edit);
  return (
    <Card>
      <Column gap="md">
        <EditSummary item={pendingEdit} tone="accent" />
        {text !== null && (
          <AppText color="muted" numberOfLines={6}>
            {text}
          </AppText>
        )}
      </Column>
    </Card>
  );
}
