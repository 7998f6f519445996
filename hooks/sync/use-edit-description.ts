import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { isRideEdit, type Edit } from '@/domain/edits';
import { profileFormSchema } from '@/domain/profile-form';
import type { ProfileEdit, VaccinationEdit } from '@/domain/record-edits';
import type { RideEdit } from '@/domain/rides/ride-edits';
import { getRideRoute } from '@/hooks/rides/ride-routes';
import { useFormatters } from '@/hooks/use-formatters';
import type { Formatters } from '@/utils/formatters';

const PROFILE_FIELDS = profileFormSchema.keyof().options;

export interface EditDescription {
  /** Names the record. */
  title: string;
  /** What the member entered; `null` for an edit that has no text. */
  text: string | null;
  route: Href;
}

function describeProfileEdit({ before, after }: ProfileEdit, t: TFunction): EditDescription {
  const lines = PROFILE_FIELDS.filter((field) => before[field] !== after[field]).map(
    (field) => `${t(`profile.fields.${field}`)}: ${after[field] ?? t('sync.edits.removed')}`,
  );
  return { title: t('sync.edits.profile'), text: lines.join('\n'), route: '/edit-profile' };
}

function describeVaccinationEdit(
  { horse, before, after }: VaccinationEdit,
  t: TFunction,
  { formatDate }: Formatters,
): EditDescription {
  const dose = after ?? before;
  const details = dose && [t(`animals.vaccines.${dose.vaccine}`), formatDate(dose.date), dose.vet];
  const existingDoseKey = after ? 'doseChanged' : 'doseDeleted';
  return {
    title: t(`sync.edits.${before ? existingDoseKey : 'doseAdded'}`, { name: horse.name }),
    text: details && details.filter(Boolean).join(' · '),
    route: `/horse/${horse.id}`,
  };
}

function describeRideEdit(
  edit: RideEdit,
  t: TFunction,
  { formatDate }: Formatters,
): EditDescription {
  return {
    title: t(`sync.edits.${edit.kind}`, { time: formatDate(edit.startedAt, 'dayMonthTime') }),
    text: edit.kind === 'rideNotes' ? (edit.after ?? t('sync.edits.notesRemoved')) : null,
    route: getRideRoute(edit),
  };
}

export function useEditDescription(edit: Edit): EditDescription {
  const { t } = useTranslation();
  const formatters = useFormatters();
  if (isRideEdit(edit)) return describeRideEdit(edit, t, formatters);
  if (edit.kind === 'profile') return describeProfileEdit(edit, t);
  if (edit.kind === 'vaccination') return describeVaccinationEdit(edit, t, formatters);
  return {
    title: t('sync.edits.horseNotes', { name: edit.after.name }),
    text: edit.after.notes ?? t('sync.edits.notesRemoved'),
    route: `/horse/${edit.after.id}`,
  };
}
