import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { VirtualizedOptionSheet } from '@/components/ui/option-sheet';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';
import { useHorses } from '@/hooks/animals/use-horses';

interface HorsePickerProps {
  horseId: string | null;
  onSelect(horseId: string | null): void;
}

/** Renders nothing for a member with no horse. */
export function RideHorsePicker({ horseId, onSelect }: HorsePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const horses = useHorses().data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  if (horses.length === 0) return null;

  const name = horses.find((horse) => horse.id === horseId)?.name ?? t('rides.horse.none');
  const options = [
    ...horses.map((horse) => ({ value: horse.id, label: horse.name, description: horse.breed })),
    { value: null, label: t('rides.horse.none'), description: t('rides.horse.noneDescription') },
  ];
  return (
    <>
      <Touchable
        aria-label={t('rides.horse.selected', { name })}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { backgroundColor: colors.raised }]}
      >
        <Icon name="horse" />
        <AppText variant="section" numberOfLines={1}>
          {name}
        </AppText>
        <Icon name="chevron-down" size="sm" />
      </Touchable>
      {isOpen && (
        <VirtualizedOptionSheet
          title={t('rides.horse.picker')}
          options={options}
          value={horseId}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '50%',
    minHeight: TARGET_SIZE.button,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
