import { useTranslation } from 'react-i18next';

import { isRejectionReason, type Entry } from '@/domain/entry';
import { useHorses } from '@/hooks/animals/use-horses';

export interface EntryLabels {
  getHorseName(entry: Entry): string;
  getClassNames(entry: Entry): string;
  /** Returns the translated reason code or the office's own text, if the entry was rejected. */
  getRejectionReason(entry: Entry): string | null;
}

export function useEntryLabels(): EntryLabels {
  const { t } = useTranslation();
  const horses = useHorses().data;
  return {
    getHorseName: ({ horseId }) => {
      if (!horses) return t('entries.form.horse');
      return horses.find(({ id }) => id === horseId)?.name ?? t('entries.formerHorse');
    },
    getClassNames: ({ classes, classIds }) =>
      classes?.length
        ? classes.map(({ name }) => name).join(', ')
        : t('entries.classCount', { count: classIds.length }),
    getRejectionReason: ({ status, reason, reasonClassId, classes }) => {
      if (status !== 'rejected') return null;
      if (reason === null) return t('entries.reasons.unknown');
      if (!isRejectionReason(reason)) return reason;
      const className = classes?.find(({ id }) => id === reasonClassId)?.name;
      return t(`entries.reasons.${reason}`, { className: className ?? t('entries.unnamedClass') });
    },
  };
}
