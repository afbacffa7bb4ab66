import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FillImage } from '@/components/ui/FillImage';
import { IconTile } from '@/components/ui/IconTile';

import { getFileIcon } from './fileTypes';

interface FileThumbnailProps {
  fileName: string;
  imageUri: string | undefined;
}

/** A small square picture of a file, or the icon of its type. */
export function FileThumbnail({ fileName, imageUri }: FileThumbnailProps): ReactNode {
  if (!imageUri) return <IconTile {...getFileIcon(fileName)} />;
  return (
    <View className="size-[46px] overflow-hidden rounded-field border border-border bg-paper">
      <FillImage uri={imageUri} />
    </View>
  );
}
