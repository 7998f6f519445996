import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, type ChipProps } from '@/components/ui/chip';
import type { EntryStatus } from '@/domain/entry';

export const ENTRY_APPEARANCES: Record<EntryStatus, Omit<ChipProps, 'label'>> = {
  draft: { icon: 'create', tone: 'warning' },
  submitted: { icon: 'time', tone: 'accent' },
  confirmed: { icon: 'checkmark-circle', tone: 'success' },
  withdrawn: { icon: 'arrow-undo-circle', tone: 'muted' },
  rejected: { icon: 'close-circle', tone: 'danger' },
};

export function EntryStatusChip({ status }: { status: EntryStatus }): ReactNode {
  const { t } = useTranslation();
  return <Chip label={t(`entries.status.${status}`)} {...ENTRY_APPEARANCES[status]} />;
}
