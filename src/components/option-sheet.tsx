import type { ReactElement } from 'react';

import { useServices } from '@/services/services-context';

import { ListGroup } from './list-group';
import { ListRow, type ListRowProps } from './list-row';
import { Sheet } from './sheet';

export type Option<Value> = { value: Value; detail?: string } & Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'leading'
>;

type OptionListProps<Value> = {
  options: readonly Option<Value>[];
  /** Undefined checks no option. */
  value: Value | undefined;
  onSelect(value: Value): void;
};

export function OptionList<Value extends string | null>({
  options,
  value,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  const { haptics } = useServices();

  function selectValue(selectedValue: Value): void {
    haptics.playHaptic('selection');
    onSelect(selectedValue);
  }

  return (
    <ListGroup>
      {options.map(({ value: optionValue, detail, ...rowProps }) => (
        <ListRow
          key={String(optionValue)}
          {...rowProps}
          type="radio"
          value={detail}
          isChecked={optionValue === value}
          onPress={() => selectValue(optionValue)}
        />
      ))}
    </ListGroup>
  );
}

type OptionSheetProps<Value> = OptionListProps<Value> & { title: string; onClose(): void };

/** A single choice in a sheet, which closes on selection. */
export function OptionSheet<Value extends string | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList options={options} value={value} onSelect={selectValue} />
    </Sheet>
  );
}
