import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, TARGET_SIZE } from '@/constants/theme';

import { AppText } from './app-text';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Column, Row } from './layout';

interface SectionHeaderProps {
  icon: IconName;
  title: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'accessibilityLabel'>;
}

export function SectionHeader({ icon, title, action }: SectionHeaderProps): ReactNode {
  return (
    <Row gap="sm" style={styles.header}>
      <IconTile icon={icon} size="small" />
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="link" style={styles.action} {...action} />}
    </Row>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <Column>
      <SectionHeader {...headerProps} />
      <Column gap="sm">{children}</Column>
    </Column>
  );
}

/** The small heading of a group of list items, such as a month. */
export function GroupHeading({ title }: { title: string }): ReactNode {
  return (
    <AppText variant="overline" color="muted" role="heading" style={styles.groupHeading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TARGET_SIZE.minimum },
  title: { flex: 1 },
  action: { justifyContent: 'flex-end' },
  groupHeading: { paddingTop: SPACING.sm },
});
