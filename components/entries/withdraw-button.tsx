import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FieldMessage } from '@/components/ui/field-message';
import { Column } from '@/components/ui/layout';
import { useAdapters, useMemberServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { TournamentEntry } from '@/domain/entry-list';
import { useEntryLabels } from '@/hooks/entries/use-entry-labels';
import { useIsOnline } from '@/hooks/use-is-online';
import { useToday } from '@/hooks/use-now';
import { withdrawEntry } from '@/services/entries/entry-submission';
import { toRemoteError } from '@/services/remote-error';

export function WithdrawButton({ entry }: { entry: TournamentEntry }): ReactNode {
  const { t } = useTranslation();
  const services = useMemberServices();
  const { device } = useAdapters();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const today = useToday();
  const { getHorseName, getClassNames } = useEntryLabels();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmWithdrawal = async (): Promise<void> => {
    await withdrawEntry(services, entry, today);
    device.playHaptic('success');
    showToast(t('entries.withdraw.done'));
  };

  return (
    <Column gap="xs">
      <Button
        variant="danger"
        label={t('entries.withdraw.action')}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {!isOnline && <FieldMessage hint={t('entries.withdraw.offline')} />}
      {isConfirming && (
        <ConfirmSheet
          title={t('entries.withdraw.title')}
          message={t('entries.withdraw.message', {
            horse: getHorseName(entry),
            name: entry.tournament.name,
            classes: getClassNames(entry),
          })}
          confirmLabel={t('entries.withdraw.confirm')}
          cancelLabel={t('entries.withdraw.cancel')}
          onConfirm={confirmWithdrawal}
          describeError={(error) =>
            toRemoteError(error).code === 'failed-precondition'
              ? t('entries.withdraw.tooLate')
              : undefined
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}
