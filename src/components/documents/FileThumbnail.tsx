import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Document } from '@/api/types';
import { FillImage } from '@/components/ui/FillImage';
import { IconTile } from '@/components/ui/IconTile';
import { useThumbnailUri } from '@/hooks/useDocumentFiles';

import { getFileIcon } from './fileTypes';

/** A small square picture of a file, or the icon of its type. */
export function FileThumbnail({
  fileName,
  imageUri,
}: {
  fileName: string;
  imageUri: string | undefined;
}): ReactNode {
  if (!imageUri) return <IconTile {...getFileIcon(fileName)} />;
  return (
    <View className="size-[46px] overflow-hidden rounded-field border border-border bg-paper">
      <FillImage uri={imageUri} />
    </View>
  );
}

export function DocumentThumbnail({ document }: { document: Document }): ReactNode {
  return <FileThumbnail fileName={document.fileName} imageUri={useThumbnailUri(document)} />;
}
