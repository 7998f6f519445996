import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '@/components/ui/filter-chip';
import { OptionSheet } from '@/components/ui/option-sheet';

interface YearPickerProps {
  /** Newest first. */
  years: number[];
  year: number;
  onSelect(year: number): void;
}

export function YearPicker({ years, year, onSelect }: YearPickerProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        kind="menu"
        label={String(year)}
        isActive={year !== years[0]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('rides.year.picker')}
          options={years.map((value) => ({ value, label: String(value) }))}
          value={year}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
