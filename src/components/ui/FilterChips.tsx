import type { ReactNode } from 'react';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { Option } from './option';

interface FilterChipsProps<Value extends string> {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactNode {
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
