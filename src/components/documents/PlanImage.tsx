import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FillImage } from '@/components/ui/FillImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface PlanImageProps {
  imageUri: string | undefined;
  /** Shown in place of a missing image. */
  placeholder: string;
  isFaded?: boolean;
}

/** A plan's first page on white paper, at a fixed aspect ratio so that loading moves nothing. */
export function PlanImage({ imageUri, placeholder, isFaded = false }: PlanImageProps): ReactNode {
  if (!imageUri) {
    return (
      <View className="aspect-[8/5] w-full items-center justify-center gap-1 bg-surfaceMuted px-3">
        <Icon name="layers-outline" size={32} />
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          className="max-w-full text-center"
        >
          {placeholder}
        </Text>
      </View>
    );
  }
  return (
    <View className="aspect-[8/5] w-full bg-paper">
      <FillImage uri={imageUri} contentFit="contain" />
      {isFaded && <View className="absolute inset-0 bg-surface/60" />}
    </View>
  );
}
