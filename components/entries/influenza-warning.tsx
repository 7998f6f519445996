import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import type { IsoDate } from '@/domain/dates';
import type { HorseProfile } from '@/domain/horse-profile';
import { getInfluenzaStatus } from '@/domain/vaccination-status';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-now';

interface InfluenzaWarningProps {
  horse: HorseProfile;
  /** The tournament's last day. */
  endDate: IsoDate;
}

/** Shows only if the horse's influenza dose does not last until `endDate`. It never blocks. */
export function InfluenzaWarning({ horse, endDate }: InfluenzaWarningProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { name } = horse;
  const status = getInfluenzaStatus(horse.vaccinations, endDate);

  if (status.kind === 'valid' || status.kind === 'due') return null;
  const message =
    status.kind === 'missing'
      ? t('entries.form.influenza.missing', { name })
      : t(`entries.form.influenza.${status.expiryDate < today ? 'expired' : 'expiring'}`, {
          name,
          date: formatDate(status.expiryDate),
        });
  return <Banner tone="warning" icon="needle" message={message} />;
}
