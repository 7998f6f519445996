import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useMemberServices } from '@/context/services-context';
import type { Vaccination } from '@/domain/animals';
import { usePendingEdits } from '@/hooks/sync/use-pending-edits';
import { useFormatters } from '@/hooks/use-formatters';

/** One vaccination. Only its author can press it, to edit it. */
export function DoseRow({ horseId, dose }: { horseId: string; dose: Vaccination }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormatters();
  const isAuthor = useMemberServices().account.memberId === dose.createdBy;
  const isPending = usePendingEdits().some(
    ({ edit }) => edit.kind === 'vaccination' && edit.vaccinationId === dose.id,
  );
  const details = [
    dose.vet,
    !isAuthor && t('animals.vaccinations.byOther'),
    isPending && t('sync.pending'),
  ].filter(Boolean);
  const texts = {
    title: `${t(`animals.vaccines.${dose.vaccine}`)} · ${formatDate(dose.date)}`,
    subtitle: details.length > 0 ? details.join(' · ') : undefined,
  };

  if (!isAuthor) {
    return <ListRow {...texts} trailing={<Icon name="lock-closed" size="sm" color="muted" />} />;
  }
  return (
    <ListRow
      {...texts}
      leading={isPending && <Icon name="cloud-upload" color="muted" />}
      accessibilityHint={t('animals.dose.editTitle')}
      onPress={() => router.navigate(`/horse/${horseId}/dose?doseId=${dose.id}`)}
    />
  );
}
