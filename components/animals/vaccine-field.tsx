import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { RADIUS, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';
import { vaccinationSchema, type Vaccine } from '@/domain/animals';

interface VaccineFieldProps {
  value: Vaccine;
  onChange(vaccine: Vaccine): void;
}

export function VaccineField({ value, onChange }: VaccineFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const selectedStyle = { borderColor: colors.accent, backgroundColor: colors.accentFill };
  return (
    <Column gap="xs">
      <AppText variant="label" color="muted" aria-hidden>
        {t('animals.dose.vaccine')}
      </AppText>
      <Row role="radiogroup" aria-label={t('animals.dose.vaccine')} gap="sm" wrap>
        {vaccinationSchema.shape.vaccine.options.map((vaccine) => {
          const isSelected = vaccine === value;
          return (
            <Card
              key={vaccine}
              role="radio"
              aria-checked={isSelected}
              style={[styles.option, isSelected && selectedStyle]}
              onPress={() => onChange(vaccine)}
            >
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'accent' : 'muted'}
              />
              <AppText variant="bodyStrong">{t(`animals.vaccines.${vaccine}`)}</AppText>
            </Card>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: TARGET_SIZE.button,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
