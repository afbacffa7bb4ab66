import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeErrorCode } from '@/api/errorText';
import { useMessageFrame } from '@/components/messages/messageFrame';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/useSession';
import type { OutboxItem } from '@/store/outboxItem';

export function FailedItemBar({ item }: { item: OutboxItem }): ReactNode {
  const { sync } = useSession();
  const { openMenu } = useMessageFrame();
  return (
    <View className="max-w-full flex-row items-center gap-2 py-1.5">
      <Icon name="alert-circle" size={17} color="error" />
      <View accessible role="alert" className="-ml-1 shrink">
        <Text variant="label" color="error">
          Not sent
        </Text>
        {item.failureCode && (
          <Text variant="caption" color="error">
            {describeErrorCode(item.failureCode)}
          </Text>
        )}
      </View>
      <Button
        label="Retry"
        icon="refresh"
        variant="tonal"
        size="compact"
        onPress={() => sync.outbox.retryItem(item)}
      />
      <View className="-mx-1.5">
        <IconButton
          icon="ellipsis-horizontal"
          label="Copy or discard"
          variant="muted"
          onPress={openMenu}
        />
      </View>
    </View>
  );
}
