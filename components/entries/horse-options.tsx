import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { VaccinationChip } from '@/components/animals/vaccination-chip';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useMemberServices } from '@/context/services-context';
import { useAppTheme } from '@/context/theme-context';
import type { HorseProfile } from '@/domain/horse-profile';
import { getInfluenzaStatus } from '@/domain/vaccination-status';
import { useToday } from '@/hooks/use-now';

/** Narrow enough that a part of the next card shows that the row scrolls. */
const CARD_WIDTH = 164;
const INITIAL_CARD_COUNT = 6;
/** The default of 21 mounts 50 cards. */
const MOUNTED_VIEWPORT_COUNT = 3;

interface HorseOptionsProps {
  horses: readonly HorseProfile[];
  selectedId: string | undefined;
  onSelect(horseId: string): void;
}

function getCardLayout(
  _horses: unknown,
  index: number,
): { index: number; length: number; offset: number } {
  return { index, length: CARD_WIDTH, offset: SCREEN_MARGIN + index * (CARD_WIDTH + SPACING.sm) };
}

export function HorseOptions({ horses, selectedId, onSelect }: HorseOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { memberId } = useMemberServices().account;
  const today = useToday();
  // A draft's horse comes first, so that the selection is in view.
  const [firstId] = useState(selectedId);
  const orderedHorses = [
    ...horses.filter(({ id }) => id === firstId),
    ...horses.filter(({ id }) => id !== firstId),
  ];
  const selectedStyle = {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  };

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('entries.form.horse')}
      showsHorizontalScrollIndicator={false}
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      getItemLayout={getCardLayout}
      style={styles.list}
      contentContainerStyle={styles.cards}
      data={orderedHorses}
      renderItem={({ item: { id, name, ownerMemberId, vaccinations } }) => (
        <Card
          role="radio"
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
          style={[styles.card, id === selectedId && selectedStyle]}
        >
          <Column>
            <Row gap="xs" justify="space-between" align="flex-start">
              <AppText variant="section" numberOfLines={2}>
                {name}
              </AppText>
              <Icon
                name={id === selectedId ? 'checkmark-circle' : 'ellipse-outline'}
                color={id === selectedId ? 'accent' : 'muted'}
              />
            </Row>
            <AppText variant="caption" color="muted">
              {t(ownerMemberId === memberId ? 'animals.owned' : 'entries.form.ridden')}
            </AppText>
          </Column>
          <Row>
            <VaccinationChip status={getInfluenzaStatus(vaccinations, today)} />
          </Row>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SCREEN_MARGIN },
  cards: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  card: { width: CARD_WIDTH, gap: SPACING.sm, justifyContent: 'space-between' },
});
