import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { SheetFrame, useSheetPadding, type SheetProps } from './sheet';

/** Fills the tallest sheet, so that it does not grow while it opens. */
const INITIAL_ROW_COUNT = 12;
const MOUNTED_VIEWPORT_COUNT = 2;

type ListSheetProps<Item> = Omit<SheetProps, 'children'> &
  Pick<FlatListProps<Item>, 'data' | 'keyExtractor' | 'renderItem' | 'role'>;

/** A virtualized sheet, for rows that grow with the member's data. */
export function ListSheet<Item>({ title, onClose, ...listProps }: ListSheetProps<Item>): ReactNode {
  const padding = useSheetPadding();
  return (
    <SheetFrame title={title} onClose={onClose}>
      <FlatList
        aria-label={listProps.role && title}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={MOUNTED_VIEWPORT_COUNT}
        contentContainerStyle={padding}
        {...listProps}
      />
    </SheetFrame>
  );
}
