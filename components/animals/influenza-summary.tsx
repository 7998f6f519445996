import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/theme';
import { countDaysBetween } from '@/domain/dates';
import type { InfluenzaStatus } from '@/domain/vaccination-status';
import { useFormatters } from '@/hooks/use-formatters';

import { STATUS_APPEARANCES } from './vaccination-chip';

function getChipLabel(status: InfluenzaStatus, t: TFunction): string {
  if (status.kind !== 'due') return t(`animals.status.${status.kind}`);
  if (status.remainingDays === 0) return t('animals.vaccinations.lastDay');
  return t('animals.vaccinations.daysLeft', { count: status.remainingDays });
}

function useValidityText(status: InfluenzaStatus): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (status.kind === 'missing') return t('animals.vaccinations.missing');
  const key = status.kind === 'overdue' ? 'expired' : 'validUntil';
  return t(`animals.vaccinations.${key}`, { date: formatDate(status.expiryDate) });
}

export function InfluenzaSummary({ status }: { status: InfluenzaStatus }): ReactNode {
  const { t } = useTranslation();
  const validityText = useValidityText(status);
  const appearance = STATUS_APPEARANCES[status.kind];
  return (
    <Column gap="md" style={styles.summary}>
      <Column>
        <Row gap="sm" justify="space-between" wrap>
          <AppText variant="section">{t('animals.vaccines.influenza')}</AppText>
          <Chip label={getChipLabel(status, t)} {...appearance} />
        </Row>
        <AppText variant="caption" color="muted">
          {validityText}
        </AppText>
      </Column>
      {status.kind !== 'missing' && (
        <ProgressBar
          label={t('animals.vaccinations.progress')}
          color={appearance.tone}
          fraction={1 - status.remainingDays / countDaysBetween(status.doseDate, status.expiryDate)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: SPACING.lg } });
