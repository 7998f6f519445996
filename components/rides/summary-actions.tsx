import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/layout';
import { useAppServices } from '@/context/services-context';
import type { RideTotals } from '@/domain/rides/statistics';
import { useRideFormatters } from '@/hooks/rides/use-ride-formatters';
import { useErrorMessage } from '@/hooks/use-error-message';

interface SummaryActionsProps {
  totals: RideTotals;
  isSaving: boolean;
  saveError: Error | null;
  onSave(): void;
}

export function SummaryActions({
  totals,
  isSaving,
  saveError,
  onSave,
}: SummaryActionsProps): ReactNode {
  const { t } = useTranslation();
  const { recorder } = useAppServices();
  const { formatDistance } = useRideFormatters();
  const getErrorMessage = useErrorMessage();
  const [isDiscarding, setIsDiscarding] = useState(false);

  return (
    <>
      {saveError && <Banner tone="danger" message={getErrorMessage(saveError)} />}
      <Row gap="sm" align="stretch">
        <Button
          variant="secondary"
          label={t('rides.summary.discard')}
          isDisabled={isSaving}
          onPress={() => setIsDiscarding(true)}
        />
        <Button
          icon="checkmark"
          label={t('rides.summary.save')}
          isBusy={isSaving}
          onPress={onSave}
          style={styles.save}
        />
      </Row>
      {isDiscarding && (
        <ConfirmSheet
          title={t('rides.summary.discardTitle')}
          message={t('rides.summary.discardMessage', {
            distance: formatDistance(totals.distanceM),
            minutes: totals.bonusMinutes,
          })}
          confirmLabel={t('rides.summary.discardConfirm')}
          onConfirm={() => recorder.discard()}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ save: { flex: 1 } });
