import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 p-3.5">
            <View className="size-touch rounded-field bg-border" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-1/2 rounded-full bg-border" />
              <View className="h-3 w-4/5 rounded-full bg-surfaceMuted" />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}
