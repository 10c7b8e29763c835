import { type ReactElement, useState } from 'react';
import { Chip, type Option, OptionSheet } from '../common';

interface FilterChipProps<Value> {
  /** The singular noun of the filter: "Location". */
  name: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export function FilterChip<Value>({
  name,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const allTitle = `All ${name.toLowerCase()}s`;
  const selectedTitle = options.find(option => option.value === value)?.title;
  return (
    <>
      <Chip
        role="button"
        label={selectedTitle ?? name}
        accessibilityLabel={`${name} filter: ${selectedTitle ?? allTitle}`}
        selected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | undefined>
          title={name}
          options={[
            { value: undefined, title: allTitle, icon: 'apps', tint: 'gray' },
            ...options,
          ]}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
