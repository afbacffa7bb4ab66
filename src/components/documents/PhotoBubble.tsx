import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Bubble, useCardWidth } from '@/components/messages/Bubble';
import { BubbleButton } from '@/components/messages/BubbleButton';
import { MessageBody } from '@/components/messages/MessageBody';
import { useMessageFrame } from '@/components/messages/messageFrame';
import { MessageMeta } from '@/components/messages/MessageMeta';
import { SenderName } from '@/components/messages/SenderName';
import { FillImage } from '@/components/ui/FillImage';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

import { UploadProgressBar } from './UploadProgress';

const MAX_HEIGHT = 320;
// A panorama or a tall screenshot is cropped to these, to leave room for the caption and the time.
const MIN_WIDTH = 180;
const MIN_HEIGHT = 110;

interface PhotoBubbleProps {
  imageUri: string | undefined;
  aspectRatio: number;
  caption: string;
  hasNoPreview?: boolean;
  uploadPath?: string;
  onOpen?: () => void;
}

export function PhotoBubble({
  imageUri,
  aspectRatio,
  caption,
  hasNoPreview,
  uploadPath,
  onOpen,
}: PhotoBubbleProps): ReactNode {
  const { deliveryState, openMenu } = useMessageFrame();
  const width = Math.round(Math.min(useCardWidth(), Math.max(MIN_WIDTH, MAX_HEIGHT * aspectRatio)));
  const height = Math.round(Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, width / aspectRatio)));
  return (
    <Bubble width={width}>
      <SenderName className="px-3 pb-1.5 pt-2" />
      <View className="items-center justify-center" style={{ height }}>
        <BubbleButton
          aria-label="Photo"
          onPress={onOpen}
          className="absolute inset-0 items-center justify-center bg-surfaceMuted"
        >
          <Icon name="image-outline" size={32} />
          {hasNoPreview && (
            <Text variant="caption" color="textSecondary">
              No preview
            </Text>
          )}
          {imageUri && <FillImage uri={imageUri} />}
        </BubbleButton>
        {uploadPath && deliveryState === 'sending' && (
          <>
            <IconButton icon="close" label="Cancel upload" variant="overlay" onPress={openMenu} />
            <View className="absolute inset-x-0 bottom-0">
              <UploadProgressBar path={uploadPath} />
            </View>
          </>
        )}
        {caption === '' && (
          <View className="absolute bottom-2.5 right-2 rounded-full bg-scrim/75 px-2 py-0.5">
            <MessageMeta color="onPrimary" />
          </View>
        )}
      </View>
      {caption !== '' && (
        <View className="px-3 py-2">
          <MessageBody body={caption} />
        </View>
      )}
    </Bubble>
  );
}
