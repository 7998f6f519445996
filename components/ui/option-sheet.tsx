import type { ReactNode } from 'react';

import { Icon } from './icon';
import { Column } from './layout';
import { ListRow } from './list-row';
import { ListSheet } from './list-sheet';
import { Sheet, type SheetProps } from './sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

type OptionValue = string | number | null;

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly SheetOption<Value>[];
  value: Value;
  onSelect(value: Value): void;
}

function OptionRow<Value>({
  option,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value> & { option: SheetOption<Value> }): ReactNode {
  const isSelected = option.value === value;
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={option.label}
      titleColor={isSelected ? 'accent' : 'text'}
      subtitle={option.description}
      trailing={isSelected && <Icon name="checkmark-circle" size="lg" color="accent" />}
      onPress={() => {
        onSelect(option.value);
        onClose();
      }}
    />
  );
}

/** A sheet that closes when one of its options is chosen. */
export function OptionSheet<Value extends OptionValue>(props: OptionSheetProps<Value>): ReactNode {
  const { title, options, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <Column role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <OptionRow key={String(option.value)} option={option} {...props} />
        ))}
      </Column>
    </Sheet>
  );
}

/** An `OptionSheet` for options that grow with the member's data. */
export function VirtualizedOptionSheet<Value extends OptionValue>(
  props: OptionSheetProps<Value>,
): ReactNode {
  const { title, options, onClose } = props;
  return (
    <ListSheet
      title={title}
      onClose={onClose}
      role="radiogroup"
      data={options}
      keyExtractor={(option) => String(option.value)}
      renderItem={({ item }) => <OptionRow option={item} {...props} />}
    />
  );
}
