import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps, type ViewStyle } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useBottomClearance } from '@/context/bottom-overlay-context';
import { useAppTheme } from '@/context/theme-context';

export type RefreshHandler = () => Promise<unknown>;

interface BodyProps {
  contentContainerStyle: ViewStyle;
  refreshControl: ReactElement<RefreshControlProps> | undefined;
  keyboardShouldPersistTaps: 'handled';
}

/** Returns what every scrolling screen body shares: margins, clearance and pull to refresh. */
export function useBodyProps(onRefresh: RefreshHandler | undefined): BodyProps {
  const { colors } = useAppTheme();
  const bottomClearance = useBottomClearance();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: SCREEN_MARGIN,
      paddingTop: SPACING.sm,
      paddingBottom: bottomClearance + SPACING.xl,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
      />
    ),
  };
}
