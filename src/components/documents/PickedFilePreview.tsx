import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FillImage } from '@/components/ui/FillImage';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { formatFileSize, shortenFileName } from '@/lib/files';
import type { PickedFile } from '@/services/types';

import { getFileIcon } from './fileTypes';

/** Fills the available room with a picked photo, or with the icon and name of any other file. */
export function PickedFilePreview({ file }: { file: PickedFile }): ReactNode {
  if (file.dimensions) {
    return (
      <View className="flex-1">
        <FillImage
          uri={file.uri}
          contentFit="contain"
          accessible
          accessibilityLabel="Photo to send"
        />
      </View>
    );
  }
  return (
    <View className="flex-1 items-center justify-center overflow-hidden px-8">
      <IconTile {...getFileIcon(file.fileName)} size={88} />
      <Text variant="title" className="mt-4 max-w-full text-center">
        {shortenFileName(file.fileName)}
      </Text>
      <Text color="textSecondary">{formatFileSize(file.sizeBytes)}</Text>
    </View>
  );
}
