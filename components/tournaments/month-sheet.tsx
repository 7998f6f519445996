import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { listMonths } from '@/domain/calendar';
import { getYear, type IsoMonth } from '@/domain/dates';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-now';

import { StepperHeader } from './stepper-header';

const MONTHS_PER_YEAR = 12;

interface MonthSheetProps {
  value: IsoMonth | null;
  onSelect(month: IsoMonth | null): void;
  onClose(): void;
}

/** Picks any month, past ones included, or none. */
export function MonthSheet({ value, onSelect, onClose }: MonthSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [year, setYear] = useState(getYear(value ?? today));
  const selectMonth = (month: IsoMonth | null): void => {
    onSelect(month);
    onClose();
  };

  return (
    <Sheet title={t('tournaments.filters.month')} onClose={onClose}>
      <StepperHeader
        title={String(year)}
        previousLabel={t('tournaments.filters.previousYear')}
        nextLabel={t('tournaments.filters.nextYear')}
        onStep={(step) => setYear(year + step)}
      />
      <Row wrap gap="sm">
        {listMonths(`${year}-01`, MONTHS_PER_YEAR).map((month) => (
          <Button
            key={month}
            size="small"
            variant={month === value ? 'primary' : 'secondary'}
            label={formatDate(month, 'shortMonth')}
            accessibilityLabel={formatDate(month, 'monthYear')}
            onPress={() => selectMonth(month)}
            style={styles.month}
          />
        ))}
      </Row>
      <Button
        variant="link"
        label={t('tournaments.filters.anyMonth')}
        onPress={() => selectMonth(null)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ month: { flexGrow: 1, flexBasis: '30%' } });
