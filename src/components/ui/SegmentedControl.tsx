import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { SHADOWS } from '@/theme/tokens';

import type { Option } from './option';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-field bg-surfaceMuted">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-touch grow p-[3px] active:opacity-60"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[10px] px-0.5',
                isSelected && 'bg-surfaceRaised',
              )}
              style={isSelected && { boxShadow: SHADOWS.raised }}
            >
              <Text
                variant="secondary"
                weight="semibold"
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
