import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';

import { Touchable, type TouchableProps } from './touchable';

/** A bordered surface. With `onPress` it is one pressable target. */
export function Card({ style, onPress, children, ...touchableProps }: TouchableProps): ReactNode {
  const { colors } = useAppTheme();
  const surface = { backgroundColor: colors.surface, borderColor: colors.border };
  const cardStyle = [styles.card, surface, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable style={cardStyle} onPress={onPress} {...touchableProps}>
      {children}
    </Touchable>
  );
}

export function Divider(): ReactNode {
  const { colors } = useAppTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.rowGroup}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, padding: SPACING.lg },
  rowGroup: { paddingVertical: 0 },
});
