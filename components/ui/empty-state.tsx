import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Column } from './layout';
import type { Tone } from './tone';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="xl" align="center" justify="center" style={styles.state}>
      <IconTile icon={icon} size="large" tone={tone} />
      <Column gap="sm">
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: 2 * SPACING.xl },
  action: { paddingHorizontal: SPACING.xxl },
});
