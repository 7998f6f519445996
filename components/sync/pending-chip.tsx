import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';

/** Marks a record that has an edit which the server has not confirmed. */
export function PendingChip(): ReactNode {
  const { t } = useTranslation();
  return <Chip tone="muted" icon="cloud-upload" label={t('sync.pending')} />;
}
