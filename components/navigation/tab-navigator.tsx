import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PasswordNeededBanner } from '@/components/account/password-needed-banner';
import { RecordingBanner } from '@/components/rides/recording-banner';
import { BottomFade } from '@/components/ui/bottom-fade';
import { FloatingTabBar, type TabItem } from '@/components/ui/floating-tab-bar';
import { Column } from '@/components/ui/layout';
import { SCREEN_MARGIN, SPACING, TARGET_SIZE } from '@/constants/theme';
import { BottomOverlayContext } from '@/context/bottom-overlay-context';
import { useDocumentsBadgeLabel } from '@/hooks/documents/use-document-list';
import { useRefreshEssentials } from '@/hooks/use-refresh-essentials';

const TABS = [
  { name: 'index', titleKey: 'profile.title', icon: 'person-outline', selectedIcon: 'person' },
  {
    name: 'tournaments',
    titleKey: 'tournaments.title',
    icon: 'trophy-outline',
    selectedIcon: 'trophy',
  },
  { name: 'animals', titleKey: 'animals.title', icon: 'horse', selectedIcon: 'horse' },
  { name: 'ride', titleKey: 'rides.title', icon: 'navigate-outline', selectedIcon: 'navigate' },
  { name: 'documents', titleKey: 'documents.title', icon: 'book-outline', selectedIcon: 'book' },
] as const;

interface TabOverlayProps extends BottomTabBarProps {
  onHeightChange(height: number): void;
}

function TabOverlay({ state, navigation, insets, onHeightChange }: TabOverlayProps): ReactNode {
  const { t } = useTranslation();
  const documentsBadgeLabel = useDocumentsBadgeLabel();
  const bottom = Math.max(insets.bottom, SPACING.md);
  const selectedName = state.routes[state.index]?.name;
  const tabs = TABS.map(({ name, titleKey, icon, selectedIcon }): TabItem => ({
    key: name,
    label: t(titleKey),
    icon: name === selectedName ? selectedIcon : icon,
    isSelected: name === selectedName,
    badgeLabel: name === 'documents' ? documentsBadgeLabel : undefined,
    onPress: () => navigation.navigate(name),
  }));

  return (
    <>
      <BottomFade height={bottom + TARGET_SIZE.tabBar + SPACING.lg} />
      <Column
        gap="sm"
        style={[styles.overlay, { bottom }]}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        <PasswordNeededBanner />
        <RecordingBanner />
        <FloatingTabBar tabs={tabs} />
      </Column>
    </>
  );
}

export function TabNavigator(): ReactNode {
  const refreshEssentials = useRefreshEssentials();
  const [overlayHeight, setOverlayHeight] = useState<number>(TARGET_SIZE.tabBar);
  return (
    <BottomOverlayContext value={overlayHeight + SPACING.sm}>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenListeners={{ focus: refreshEssentials }}
        tabBar={(props) => <TabOverlay {...props} onHeightChange={setOverlayHeight} />}
      />
    </BottomOverlayContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
});
