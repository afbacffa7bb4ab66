import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { UnreadBadge } from '@/components/ui/UnreadBadge';
import { useActivity } from '@/hooks/useActivities';
import { SHADOWS } from '@/theme/tokens';

export function JumpToLatestButton({ onPress }: { onPress: () => void }): ReactNode {
  const { unreadCount } = useActivity();
  return (
    <View className="absolute bottom-3 right-3 items-center">
      <View className="z-10 -mb-2">
        <UnreadBadge count={unreadCount} />
      </View>
      <View
        className="rounded-full border border-border bg-surface"
        style={{ boxShadow: SHADOWS.raised }}
      >
        <IconButton icon="chevron-down" label="Jump to latest" onPress={onPress} />
      </View>
    </View>
  );
}
