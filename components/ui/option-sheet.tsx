import type { ReactNode } from 'react';

import { Icon } from './icon';
import { Column } from './layout';
import { ListRow } from './list-row';
import { Sheet, type SheetProps } from './sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly SheetOption<Value>[];
  value: Value;
  onSelect(value: Value): void;
}

/** A sheet that closes when one of its options is chosen. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <Column role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              titleColor={isSelected ? 'accent' : 'text'}
              subtitle={option.description}
              trailing={isSelected && <Icon name="checkmark-circle" size="lg" color="accent" />}
              onPress={() => {
                onSelect(option.value);
                sheetProps.onClose();
              }}
            />
          );
        })}
      </Column>
    </Sheet>
  );
}
