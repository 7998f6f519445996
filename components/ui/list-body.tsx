import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { ListCell } from './list-cell';
import { useBodyProps, type RefreshHandler } from './use-body-props';

interface ListBodyProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: RefreshHandler;
}

/** The height that is rendered beyond the viewport. FlashList's default differs by platform. */
const DRAW_DISTANCE = 250;

function ItemGap(): ReactNode {
  return <View style={styles.gap} />;
}

/** The virtualized body of a `Screen`, for every list that grows with the data. */
export function ListBody<Item>({ onRefresh, ...listProps }: ListBodyProps<Item>): ReactNode {
  const bodyProps = useBodyProps(onRefresh);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={ItemGap}
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      // The default keeps the visible row in place, which hides rows that are added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...bodyProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ gap: { height: SPACING.sm } });
