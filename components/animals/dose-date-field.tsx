import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { FieldMessage } from '@/components/ui/field-message';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { RADIUS, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useAdapters } from '@/context/services-context';
import { useAppTheme } from '@/context/theme-context';
import type { IsoDate } from '@/domain/dates';
import type { DoseDateRange } from '@/domain/vaccination-form';
import { useFormatters } from '@/hooks/use-formatters';

interface DoseDateFieldProps {
  value: IsoDate;
  range: DoseDateRange;
  error?: string;
  hint?: string;
  onChange(date: IsoDate): void;
}

export function DoseDateField({
  value,
  range,
  error,
  hint,
  onChange,
}: DoseDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const { colors, colorScheme } = useAppTheme();
  const { formatDate, language } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  const label = t('animals.dose.date');
  const dateText = formatDate(value, 'longDate');

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPicking(!isPicking);
  }

  return (
    <Column gap="xs">
      <AppText variant="label" color="muted" aria-hidden>
        {label}
      </AppText>
      <Card
        aria-label={`${label}: ${dateText}`}
        aria-expanded={isPicking}
        style={[styles.box, error !== undefined && { borderColor: colors.danger }]}
        onPress={togglePicker}
      >
        <Icon name="calendar-outline" color="accent" />
        <AppText style={styles.date}>{dateText}</AppText>
        <Icon name={isPicking ? 'chevron-up' : 'chevron-down'} size="sm" color="muted" />
      </Card>
      {isPicking && (
        <DatePicker
          value={value}
          minimumDate={range.horseBirthDate}
          maximumDate={range.today}
          locale={language}
          colorScheme={colorScheme}
          accentColor={colors.accent}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TARGET_SIZE.button,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  date: { flex: 1 },
});
