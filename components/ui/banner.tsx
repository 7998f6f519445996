import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import type { Tone } from './tone';
import { Touchable } from './touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  muted: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  onPress?(): void;
}

export function Banner({ message, tone, icon, onPress }: BannerProps): ReactNode {
  const { colors } = useAppTheme();
  const style = [styles.banner, { backgroundColor: colors[`${tone}Fill`] }];
  const content = (
    <>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />
      <AppText variant="label" color={tone} style={styles.message}>
        {message}
      </AppText>
    </>
  );
  if (onPress) {
    return (
      <Touchable style={style} onPress={() => onPress()}>
        {content}
        <Icon name="chevron-forward" size="sm" color={tone} />
      </Touchable>
    );
  }
  return (
    <View
      accessible
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={style}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TARGET_SIZE.minimum,
    borderRadius: RADIUS.control,
    padding: SPACING.md,
  },
  message: { flex: 1 },
});
