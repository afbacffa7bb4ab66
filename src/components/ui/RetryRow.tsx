import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { TextButton } from './TextButton';

interface RetryRowProps {
  message: string;
  onRetry: () => void;
}

/** Reports that one part of a screen, such as the next page, could not be loaded. */
export function RetryRow({ message, onRetry }: RetryRowProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-2 px-4">
      <Text variant="secondary" color="textSecondary" className="text-center">
        {message}
      </Text>
      <TextButton label="Retry" variant="secondary" onPress={onRetry} />
    </View>
  );
}
