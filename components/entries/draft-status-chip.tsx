import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryWindowChip } from '@/components/tournaments/entry-window-chip';
import { Chip } from '@/components/ui/chip';
import type { EntryDraft } from '@/domain/entry-draft';
import { getEntryWindowState } from '@/domain/entry-rules';
import { useEntryWindowNow } from '@/hooks/tournaments/use-tournament';
import { useIsOnline } from '@/hooks/use-is-online';

import { EntryStatusChip } from './entry-status-chip';

interface DraftStatusChipProps {
  draft: EntryDraft;
  isSubmitting: boolean;
}

export function DraftStatusChip({ draft, isSubmitting }: DraftStatusChipProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const nowMs = useEntryWindowNow(draft.tournament);
  const windowState = getEntryWindowState(draft.tournament, nowMs);

  if (isSubmitting) return <EntryStatusChip status="submitted" />;
  if (windowState === 'deadlinePassed') {
    return <Chip icon="alert-circle" tone="danger" label={t('entries.draft.expired')} />;
  }
  if (windowState !== 'open')
    return <EntryWindowChip tournament={draft.tournament} nowMs={nowMs} />;
  // After a call without an answer, the connectivity signal is not to be trusted.
  if (!isOnline || draft.wasSent) {
    return <Chip icon="cloud-offline" tone="warning" label={t('entries.draft.waiting')} />;
  }
  return <Chip icon="create" tone="warning" label={t('entries.draft.ready')} />;
}
