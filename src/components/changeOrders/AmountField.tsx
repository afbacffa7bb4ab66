import clsx from 'clsx';
import { type ReactNode, useRef } from 'react';
import { Pressable, type TextInput as NativeTextInput, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import type { Option } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { getCurrencySymbol } from '@/lib/money';

export type AmountKind = 'extraCost' | 'credit';

const KIND_OPTIONS: Option<AmountKind>[] = [
  { value: 'extraCost', label: 'Extra cost' },
  { value: 'credit', label: 'Credit' },
];
// More characters than this do not fit a 320 point screen in the largest type.
const LARGE_TYPE_MAX_LENGTH = 8;
const LEADING_MINUS_PATTERN = /^(\D*)[-−]/;

interface AmountFieldProps {
  text: string;
  kind: AmountKind;
  currency: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onChangeKind: (kind: AmountKind) => void;
}

/** The sign is a switch, because the iOS decimal pad has no minus key. */
export function AmountField({
  text,
  kind,
  currency,
  error,
  onChangeText,
  onChangeKind,
}: AmountFieldProps): ReactNode {
  const inputRef = useRef<NativeTextInput>(null);
  const variant = text.length > LARGE_TYPE_MAX_LENGTH ? 'title' : 'amount';

  function changeText(nextText: string): void {
    if (LEADING_MINUS_PATTERN.test(nextText)) onChangeKind('credit');
    onChangeText(nextText.replace(LEADING_MINUS_PATTERN, '$1'));
  }

  return (
    <Field label="Amount" error={error}>
      <View
        className={clsx(
          'rounded-card border bg-surface px-3 pt-3',
          error ? 'border-error' : 'border-inputBorder',
        )}
      >
        <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={onChangeKind} />
        <Pressable
          accessible={false}
          onPress={() => inputRef.current?.focus()}
          className="min-h-20 flex-row items-center justify-center"
        >
          <Text variant={variant} color="textSecondary">
            {(kind === 'credit' ? '−' : '+') + getCurrencySymbol(currency)}
          </Text>
          <TextInput
            ref={inputRef}
            aria-label="Amount"
            variant={variant}
            inputMode="decimal"
            placeholder={(0).toLocaleString(undefined, { minimumFractionDigits: 2 })}
            value={text}
            onChangeText={changeText}
            className="shrink p-0.5"
          />
        </Pressable>
      </View>
    </Field>
  );
}
