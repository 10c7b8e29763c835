import type { ReactElement, ReactNode } from 'react';
import { RadioRow } from './RadioRow';
import type { RowProps } from './Row';
import { Sheet } from './Sheet';

export interface Option<Value> extends Pick<
  RowProps,
  'title' | 'subtitle' | 'maxSubtitleLines' | 'icon' | 'tint'
> {
  value: Value;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue?: Value;
  onSelect(value: Value): void;
  onClose(): void;
  /** Extra rows below the options. */
  children?: ReactNode;
}

/** A single choice from a short list. It closes on selection. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map(({ value, ...rowProps }) => (
        <RadioRow
          key={String(value)}
          {...rowProps}
          selected={value === selectedValue}
          onPress={() => {
            onClose();
            onSelect(value);
          }}
        />
      ))}
      {children}
    </Sheet>
  );
}
