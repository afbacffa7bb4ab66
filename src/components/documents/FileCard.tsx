import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Bubble, useCardWidth } from '@/components/messages/Bubble';
import { BubbleButton } from '@/components/messages/BubbleButton';
import { MessageBody } from '@/components/messages/MessageBody';
import { MessageMeta } from '@/components/messages/MessageMeta';
import { SenderName } from '@/components/messages/SenderName';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { shortenFileName } from '@/lib/files';

import { FileThumbnail } from './FileThumbnail';
import { UploadProgress } from './UploadProgress';

interface FileCardProps {
  fileName: string;
  details: string;
  imageUri: string | undefined;
  caption: string;
  uploadPath?: string;
  downloadFraction?: number;
  onOpen?: () => void;
}

export function FileCard({
  fileName,
  details,
  imageUri,
  caption,
  uploadPath,
  downloadFraction,
  onOpen,
}: FileCardProps): ReactNode {
  return (
    <Bubble width={useCardWidth()}>
      <SenderName className="-mb-1.5 px-3 pt-2" />
      <BubbleButton onPress={onOpen} className="flex-row items-center gap-3 px-3 pt-3">
        <FileThumbnail fileName={fileName} imageUri={imageUri} />
        <View className="flex-1">
          <Text variant="heading">{shortenFileName(fileName)}</Text>
          <Text variant="secondary" color="textSecondary">
            {details}
          </Text>
        </View>
      </BubbleButton>
      <View className={caption ? 'px-3 py-2' : 'items-end px-3 pb-2'}>
        {caption ? <MessageBody body={caption} /> : <MessageMeta />}
      </View>
      <UploadProgress path={uploadPath} />
      {downloadFraction !== undefined && (
        <View className="absolute inset-x-0 bottom-0">
          <ProgressBar fraction={downloadFraction} label="Download progress" />
        </View>
      )}
    </Bubble>
  );
}
