import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';
import { useGoBack } from '@/hooks/use-go-back';

import { AppText } from './app-text';
import { Glow } from './glow';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';

/** The root view of a route: background and top safe area. It holds a header and a body. */
export function Screen({
  hasGlow,
  children,
}: {
  hasGlow?: boolean;
  children: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  const paddingTop = Math.max(useSafeAreaInsets().top, SPACING.md);
  return (
    <Column fill style={{ backgroundColor: colors.background, paddingTop }}>
      {hasGlow && <Glow />}
      {children}
    </Column>
  );
}

interface HeaderProps {
  title?: string;
  /** Text, or a `FreshnessLabel`. */
  subtitle?: ReactNode;
  /** `IconButton`s at the end of the header. */
  actions?: ReactNode;
}

function Subtitle({ children }: { children: ReactNode }): ReactNode {
  if (typeof children !== 'string') return children;
  return (
    <AppText variant="caption" color="muted">
      {children}
    </AppText>
  );
}

/** The large title of a tab. */
export function TabHeader({ title, subtitle, actions }: HeaderProps): ReactNode {
  return (
    <Row gap="sm" style={styles.header}>
      <Column fill>
        <AppText variant="title" role="heading" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        <Subtitle>{subtitle}</Subtitle>
      </Column>
      {actions}
    </Row>
  );
}

/** The back button and centred title of a screen that is pushed onto the stack. */
export function StackHeader({
  title,
  subtitle,
  actions,
  onBack,
}: HeaderProps & { onBack?(): void }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Row gap="sm" style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack ?? goBack} />
      <Column fill align="center">
        {title !== undefined && (
          <AppText variant="section" role="heading" align="center" numberOfLines={2}>
            {title}
          </AppText>
        )}
        <Subtitle>{subtitle}</Subtitle>
      </Column>
      {actions ?? <View style={styles.spacer} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  spacer: { width: TARGET_SIZE.minimum },
});
