import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { BubbleButton } from './BubbleButton';
import { MessageMeta } from './MessageMeta';

interface CardFooterProps {
  label: string;
  /** Without it, `label` is a plain status. */
  onPress?: () => void;
}

/** The last line of a card: its link, the time and the delivery state. */
export function CardFooter({ label, onPress }: CardFooterProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-end border-t border-border pr-3">
      <BubbleButton onPress={onPress} className="min-h-touch shrink grow justify-center px-3 py-1">
        <Text
          variant="secondary"
          weight={onPress ? 'semibold' : 'regular'}
          color={onPress ? 'link' : 'textSecondary'}
        >
          {label}
        </Text>
      </BubbleButton>
      <MessageMeta />
    </View>
  );
}
