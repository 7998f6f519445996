import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { ValueRow } from '@/components/ui/value-row';
import type { EntryDraft } from '@/domain/entry-draft';
import { getTotalCents } from '@/domain/entry-rules';
import type { FeeChange } from '@/hooks/entries/use-entry-submission';
import { useFormatters } from '@/hooks/use-formatters';

interface FeeChangeSheetProps {
  feeChange: FeeChange;
  /** Receives the draft with the new fees. */
  onAccept(draft: EntryDraft): void;
  onClose(): void;
}

export function FeeChangeSheet({ feeChange, onAccept, onClose }: FeeChangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatEuros } = useFormatters();
  const { draft, fees } = feeChange;
  const total = formatEuros(fees.totalCents);
  const previous = formatEuros(getTotalCents(draft.classes));

  return (
    <Sheet title={t('entries.fees.title')} onClose={onClose}>
      <AppText color="muted">{t('entries.fees.message', { total, previous })}</AppText>
      <RowGroup>
        {fees.classes.map(({ id, name, feeCents }) => (
          <ValueRow key={id} label={name} value={formatEuros(feeCents)} />
        ))}
      </RowGroup>
      <Column gap="sm">
        <Button
          label={t('entries.fees.confirm', { total })}
          onPress={() => onAccept({ ...draft, classes: fees.classes })}
        />
        <Button variant="secondary" label={t('entries.fees.cancel')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
