import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

interface AlternativeLinkProps {
  question: string;
  label: string;
  onPress: () => void;
}

/** Links Sign up and Sign in to each other. It gives its room to the form while typing. */
export function AlternativeLink({ question, label, onPress }: AlternativeLinkProps): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;
  return (
    <View className="-mb-2 flex-row flex-wrap items-center justify-center gap-x-1">
      <Text variant="secondary" color="textSecondary">
        {question}
      </Text>
      <TextButton label={label} variant="secondary" onPress={onPress} />
    </View>
  );
}
