import clsx from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** A button beside the input. */
  action?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  action,
  secureTextEntry,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const restingBorderClassName = isFocused
    ? 'border-2 border-primary'
    : 'border border-inputBorder p-px';
  return (
    <Field label={label} error={error} hint={hint}>
      <View className="flex-row gap-2">
        <View
          className={clsx(
            'flex-1 flex-row items-center rounded-field bg-surface',
            error ? 'border-2 border-error' : restingBorderClassName,
          )}
        >
          <TextInput
            aria-label={label ?? props.placeholder}
            secureTextEntry={secureTextEntry && !isRevealed}
            textAlignVertical={props.multiline ? 'top' : 'center'}
            onFocus={() => setIsFocused(true)}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            className={clsx(
              'min-w-0 flex-1 p-3',
              props.multiline ? 'max-h-48 min-h-24' : 'min-h-12',
            )}
            {...props}
          />
          {secureTextEntry && (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={isRevealed ? 'Hide password' : 'Show password'}
              variant="muted"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )}
        </View>
        {action}
      </View>
    </Field>
  );
}
