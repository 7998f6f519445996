import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TARGET_SIZE, type ColorName } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Column } from './layout';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** The default is a chevron, if the row is pressable. */
  trailing?: ReactNode;
}

/** A row for a `RowGroup` or a sheet. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size="sm" color="muted" />,
  ...touchableProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <Column fill>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={onPress} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TARGET_SIZE.button,
    paddingVertical: SPACING.md,
  },
});
