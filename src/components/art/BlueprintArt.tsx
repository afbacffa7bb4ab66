import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import type { Tone } from '@/theme/tokens';

import { BlueprintGrid } from './BlueprintGrid';
import { FloorPlan } from './FloorPlan';

/** The artwork of empty and error states: a blueprint with an icon on its corner. */
export function BlueprintArt({ icon, tone }: { icon: IconName; tone: Tone }): ReactNode {
  return (
    <View aria-hidden className="px-4 pb-4 pt-2">
      <View className="w-56 -rotate-3 overflow-hidden rounded-bubble px-3.5 py-2.5">
        <BlueprintGrid />
        <FloorPlan hasLabels />
      </View>
      <View className="absolute bottom-0 right-0 rounded-full bg-background p-1">
        <IconTile icon={icon} tone={tone} size={56} shape="circle" />
      </View>
    </View>
  );
}
