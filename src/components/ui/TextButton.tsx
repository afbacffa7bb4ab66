import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken, TextVariant } from '@/theme/tokens';

import { Text } from './Text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  color?: ColorToken;
  variant?: TextVariant;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'link',
  variant = 'heading',
}: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-touch min-w-touch items-center justify-center active:opacity-60"
    >
      <Text variant={variant} weight="semibold" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
