import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useAppServices } from '@/context/services-context';
import { useRecorderState } from '@/hooks/rides/use-recorder-state';
import { useUnsyncedRides } from '@/hooks/rides/use-unsynced-rides';

import { RideNoticeCard } from './notice-card';

/** Reports stored rides or recordings that cannot be read. Only the member removes them. */
export function UnreadableNotice(): ReactNode {
  const { t } = useTranslation();
  const { recorder } = useAppServices();
  const { hasUnreadableData } = useUnsyncedRides();
  const recorderState = useRecorderState();
  const [isDiscarding, setIsDiscarding] = useState(false);
  if (!hasUnreadableData) return null;

  return (
    <RideNoticeCard
      icon="warning"
      tone="warning"
      title={t('rides.unreadable.title')}
      message={t('rides.unreadable.message')}
    >
      {recorderState.phase === 'idle' && recorderState.hasUnreadableData && (
        <Button
          variant="secondary"
          size="small"
          label={t('rides.unreadable.discard')}
          onPress={() => setIsDiscarding(true)}
        />
      )}
      {isDiscarding && (
        <ConfirmSheet
          title={t('rides.unreadable.discardTitle')}
          message={t('rides.unreadable.discardMessage')}
          confirmLabel={t('rides.summary.discard')}
          onConfirm={() => recorder.discardUnreadableData()}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </RideNoticeCard>
  );
}
