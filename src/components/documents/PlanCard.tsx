import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Bubble, useCardWidth } from '@/components/messages/Bubble';
import { BubbleButton } from '@/components/messages/BubbleButton';
import { CardFooter } from '@/components/messages/CardFooter';
import { LinkedText } from '@/components/messages/LinkedText';
import { SenderName } from '@/components/messages/SenderName';
import { Text } from '@/components/ui/Text';

import { UploadProgress } from './UploadProgress';

interface PlanCardProps {
  planName: string;
  note: string;
  image: ReactNode;
  /** Absent until the server has given the plan a version. */
  versionPill?: ReactNode;
  uploadPath?: string;
  onOpen?: () => void;
  onOpenHistory?: () => void;
}

export function PlanCard({
  planName,
  note,
  image,
  versionPill,
  uploadPath,
  onOpen,
  onOpenHistory,
}: PlanCardProps): ReactNode {
  return (
    <Bubble width={useCardWidth()}>
      <SenderName className="px-3 pb-1.5 pt-2" />
      <BubbleButton onPress={onOpen}>
        {image}
        <View className="gap-0.5 border-t border-border px-3 py-2.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="heading" className="shrink">
              {planName}
            </Text>
            {versionPill}
          </View>
          {note !== '' && <LinkedText text={note} variant="secondary" color="textSecondary" />}
        </View>
      </BubbleButton>
      <CardFooter
        label={onOpenHistory ? 'Version history' : 'Plan update'}
        onPress={onOpenHistory}
      />
      <UploadProgress path={uploadPath} />
    </Bubble>
  );
}
