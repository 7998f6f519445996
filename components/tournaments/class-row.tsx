import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import type { ClassOption } from '@/domain/entry-form';
import { useFormatters } from '@/hooks/use-formatters';

interface ClassRowProps extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  option: ClassOption;
}

/** A class with its code, remaining capacity and fee. */
export function ClassRow({ option, ...rowProps }: ClassRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatEuros } = useFormatters();
  const { code, name, feeCents, availability, remainingCapacity } = option;
  const color = availability === 'available' ? 'text' : 'muted';
  const details = [code];
  if (availability !== 'available') {
    details.push(t(`tournaments.classes.${availability}`));
  } else if (remainingCapacity !== null) {
    details.push(t('tournaments.classes.remaining', { count: remainingCapacity }));
  }

  return (
    <ListRow
      title={name}
      titleColor={color}
      subtitle={details.join(' · ')}
      trailing={
        <AppText variant="bodyStrong" color={color}>
          {formatEuros(feeCents)}
        </AppText>
      }
      {...rowProps}
    />
  );
}
