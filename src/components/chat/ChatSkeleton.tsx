import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';

export function ChatSkeleton(): ReactNode {
  return (
    <View className="flex-1 justify-end overflow-hidden">
      <Skeleton>
        <View className="gap-2.5 p-3 pl-[50px]">
          <View className="h-16 w-4/5 rounded-bubble bg-border" />
          <View className="h-10 w-1/2 self-end rounded-bubble bg-linkContainer" />
          <View className="h-40 w-4/5 rounded-bubble bg-border" />
          <View className="h-10 w-3/5 rounded-bubble bg-border" />
          <View className="h-16 w-3/4 self-end rounded-bubble bg-linkContainer" />
        </View>
      </Skeleton>
    </View>
  );
}
