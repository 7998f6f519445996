import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZE, RADIUS, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Touchable } from './touchable';

const BADGE_SIZE = 12;

export interface TabItem {
  key: string;
  label: string;
  icon: IconName;
  isSelected: boolean;
  /** Shows a dot on the icon, and is read after the label. */
  badgeLabel?: string;
  onPress(): void;
}

function TabButton({
  label,
  icon,
  isSelected,
  badgeLabel,
  onPress,
}: Omit<TabItem, 'key'>): ReactNode {
  const { colors } = useAppTheme();
  const color = isSelected ? 'accent' : 'muted';
  const badgeColors = { backgroundColor: colors.warning, borderColor: colors.surface };
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeLabel ? `${label}, ${badgeLabel}` : label}
      onPress={() => onPress()}
      style={styles.tab}
    >
      {isSelected && <View style={[styles.indicator, { backgroundColor: colors.accent }]} />}
      <View style={styles.icon}>
        <Icon name={icon} size="lg" color={color} />
        {badgeLabel !== undefined && <View style={[styles.badge, badgeColors]} />}
      </View>
      <AppText variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The fill is nearly opaque, so the bar is legible on Android, where it has no blur. */
export function FloatingTabBar({ tabs }: { tabs: TabItem[] }): ReactNode {
  const { colors, colorScheme } = useAppTheme();
  return (
    <View style={[styles.shadow, { boxShadow: `0 4px 20px ${colors.shadow}` }]}>
      <BlurView tint={colorScheme} style={[styles.bar, { borderColor: colors.border }]}>
        <Row role="tablist" style={[styles.tabs, { backgroundColor: colors.tabBar }]}>
          {tabs.map(({ key, ...tab }) => (
            <TabButton key={key} {...tab} />
          ))}
        </Row>
      </BlurView>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: RADIUS.sheet },
  bar: { borderRadius: RADIUS.sheet, borderWidth: 1, overflow: 'hidden' },
  tabs: { paddingHorizontal: SPACING.xs },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TARGET_SIZE.minimum,
    height: TARGET_SIZE.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  // The two icon fonts have different line heights.
  icon: { height: ICON_SIZE.lg, justifyContent: 'center' },
  indicator: { position: 'absolute', top: 0, width: 34, height: 3, borderRadius: RADIUS.pill },
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.sm,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
