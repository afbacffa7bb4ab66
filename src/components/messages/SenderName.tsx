import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getIdentityColor } from '@/theme/identityColor';
import { useTheme } from '@/theme/ThemeProvider';

import { useMessageFrame } from './messageFrame';

/** Names the sender on the first message of someone else's group. */
export function SenderName({ className = '' }: { className?: string }): ReactNode {
  const { sender, isOwn, isFirstInGroup } = useMessageFrame();
  const { scheme } = useTheme();
  if (isOwn || !isFirstInGroup) return null;
  return (
    <View className={`flex-row items-baseline ${className}`}>
      <Text
        variant="label"
        numberOfLines={1}
        className="shrink"
        style={{ color: getIdentityColor(sender.id)[scheme] }}
      >
        {sender.name}
      </Text>
      {sender.isClient && (
        <Text variant="caption" color="textSecondary">
          {' · Client'}
        </Text>
      )}
    </View>
  );
}
