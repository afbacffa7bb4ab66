import { Picker } from '@react-native-picker/picker';
import clsx from 'clsx';
import { type ReactNode, useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { Option } from './option';
import { Text } from './Text';

interface SelectFieldProps<Value extends string> extends FieldProps {
  label: string;
  placeholder: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  placeholder,
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label ?? placeholder;

  const selectedValue = (
    <View aria-hidden className="min-h-[50px] flex-row items-center gap-2 px-3.5">
      <Text color={value ? 'text' : 'textSecondary'} className="flex-1">
        {valueText}
      </Text>
      <Icon name="chevron-down" size={20} />
    </View>
  );
  const picker = (
    <Picker<Value | ''>
      accessibilityLabel={fieldProps.label}
      mode="dropdown"
      selectedValue={value ?? ''}
      onValueChange={(pickedValue) => {
        if (pickedValue === '') return;
        onChange(pickedValue);
        setIsWheelOpen(false);
      }}
      style={{ minHeight: 50 }}
      itemStyle={{ color: colors.text }}
    >
      <Picker.Item value="" label={placeholder} enabled={false} />
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  // iOS draws the picker as a wheel, which opens below the field. Android draws a dropdown, which
  // lies transparent over the field and opens its own menu; screen readers skip it at zero opacity.
  return (
    <Field {...fieldProps}>
      <View
        className={clsx(
          'rounded-field border bg-surface',
          fieldProps.error ? 'border-error' : 'border-inputBorder',
        )}
      >
        {Platform.OS === 'ios' ? (
          <>
            <Pressable
              role="button"
              aria-label={`${fieldProps.label}: ${valueText}`}
              aria-expanded={isWheelOpen}
              onPress={() => setIsWheelOpen(!isWheelOpen)}
              className="active:opacity-60"
            >
              {selectedValue}
            </Pressable>
            {isWheelOpen && picker}
          </>
        ) : (
          <>
            {selectedValue}
            <View style={[StyleSheet.absoluteFill, { opacity: 0.001 }]}>{picker}</View>
          </>
        )}
      </View>
    </Field>
  );
}
