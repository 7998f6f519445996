import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { HERO_GRADIENT, RADIUS, SPACING, THEMES, type ColorScheme } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';
import { usePreferences, useUpdatePreferences } from '@/hooks/settings/use-preferences';

const THEME_OPTIONS = [
  { value: 'system', colorSchemes: ['light', 'dark'] },
  { value: 'light', colorSchemes: ['light'] },
  { value: 'dark', colorSchemes: ['dark'] },
] as const;

/** A miniature of a screen: a hero card and two lines of text. */
function ThemeSample({ colorScheme }: { colorScheme: ColorScheme }): ReactNode {
  const { colors } = THEMES[colorScheme];
  return (
    <Column fill gap="xs" style={[styles.sample, { backgroundColor: colors.background }]}>
      <View style={styles.sampleHero} />
      <View style={[styles.sampleLine, { backgroundColor: colors.muted }]} />
      <View style={[styles.sampleLine, { backgroundColor: colors.border, width: '60%' }]} />
    </Column>
  );
}

export function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { theme } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <Row
      role="radiogroup"
      aria-label={t('settings.theme.title')}
      gap="md"
      align="flex-start"
      style={styles.picker}
    >
      {THEME_OPTIONS.map(({ value, colorSchemes }) => {
        const isSelected = value === theme;
        const color = isSelected ? 'accent' : 'muted';
        const borderColor = isSelected ? colors.accent : colors.border;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            style={styles.option}
            onPress={() => updatePreferences(() => ({ theme: value }))}
          >
            <Row align="stretch" style={[styles.frame, { borderColor }]}>
              {colorSchemes.map((colorScheme) => (
                <ThemeSample key={colorScheme} colorScheme={colorScheme} />
              ))}
            </Row>
            <Row wrap gap="xs" justify="center">
              {isSelected && <Icon name="checkmark-circle" size="sm" color={color} />}
              <AppText variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {t(`settings.theme.${value}`)}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  option: { flex: 1, gap: SPACING.sm },
  frame: { borderWidth: 2, borderRadius: RADIUS.tile, overflow: 'hidden' },
  sample: { padding: SPACING.sm },
  sampleHero: { height: SPACING.xxl, borderRadius: SPACING.xs, backgroundColor: HERO_GRADIENT[0] },
  sampleLine: { height: SPACING.xs, borderRadius: RADIUS.pill },
});
