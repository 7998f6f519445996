import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import type { Tone } from '@/components/ui/tone';
import type { Edit, PendingEdit } from '@/domain/edits';
import { useEditDescription } from '@/hooks/sync/use-edit-description';
import { useFormatters } from '@/hooks/use-formatters';

const EDIT_ICONS: Record<Edit['kind'], IconName> = {
  profile: 'person',
  horseNotes: 'document-text',
  vaccination: 'needle',
  rideUpload: 'navigate',
  rideNotes: 'document-text',
  rideDeletion: 'trash',
};

/** Names the edited record, and the time of the edit. */
export function EditSummary({ item, tone }: { item: PendingEdit; tone: Tone }): ReactNode {
  const { formatDate } = useFormatters();
  const { title } = useEditDescription(item.edit);
  return (
    <Row gap="md">
      <IconTile icon={EDIT_ICONS[item.edit.kind]} tone={tone} />
      <Column fill>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="muted">
          {formatDate(item.createdAt, 'dayMonthTime')}
        </AppText>
      </Column>
    </Row>
  );
}
