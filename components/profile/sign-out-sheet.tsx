import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useAppServices } from '@/context/services-context';
import { useEntryDrafts } from '@/hooks/entries/use-entry-drafts';
import { useUnsyncedRides } from '@/hooks/rides/use-unsynced-rides';
import { usePendingEdits } from '@/hooks/sync/use-pending-edits';

const UNSYNCED_KINDS = ['rides', 'edits', 'drafts'] as const;

export function SignOutSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { localRides, hasUnsavedRecording } = useUnsyncedRides();
  const counts = {
    rides: localRides.length,
    // An upload is already counted as its ride.
    edits: usePendingEdits().filter(({ edit }) => edit.kind !== 'rideUpload').length,
    drafts: useEntryDrafts().length,
  };
  const items = UNSYNCED_KINDS.filter((kind) => counts[kind] > 0)
    .map((kind) => t(`profile.signOut.${kind}`, { count: counts[kind] }))
    .join(', ');

  return (
    <ConfirmSheet
      title={t('profile.signOut.title')}
      message={t('profile.signOut.message')}
      confirmLabel={t('account.signOut')}
      onConfirm={() => session.signOut()}
      onClose={onClose}
    >
      {items !== '' && <Banner tone="warning" message={t('profile.signOut.unsynced', { items })} />}
      {hasUnsavedRecording && <Banner tone="warning" message={t('profile.signOut.recording')} />}
    </ConfirmSheet>
  );
}
