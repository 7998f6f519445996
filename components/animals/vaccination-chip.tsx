import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, type ChipProps } from '@/components/ui/chip';
import type { InfluenzaStatus } from '@/domain/vaccination-status';

export const STATUS_APPEARANCES: Record<InfluenzaStatus['kind'], Omit<ChipProps, 'label'>> = {
  valid: { icon: 'checkmark-circle', tone: 'success' },
  due: { icon: 'time', tone: 'warning' },
  overdue: { icon: 'alert-circle', tone: 'danger' },
  missing: { icon: 'alert-circle', tone: 'danger' },
};

export function VaccinationChip({ status }: { status: InfluenzaStatus }): ReactNode {
  const { t } = useTranslation();
  return <Chip label={t(`animals.status.${status.kind}`)} {...STATUS_APPEARANCES[status.kind]} />;
}
