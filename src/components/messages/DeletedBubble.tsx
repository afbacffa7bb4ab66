import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { Bubble } from './Bubble';
import { DELETED_MESSAGE_TEXT } from './messageText';
import { SenderName } from './SenderName';

export function DeletedBubble(): ReactNode {
  return (
    <Bubble className="px-3 py-2">
      <SenderName />
      <View className="flex-row items-center gap-1.5">
        <Icon name="ban-outline" size={16} />
        <Text color="textSecondary" className="shrink">
          {DELETED_MESSAGE_TEXT}
        </Text>
      </View>
    </Bubble>
  );
}
