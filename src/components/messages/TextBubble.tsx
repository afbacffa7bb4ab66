import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Bubble } from './Bubble';
import { MessageBody } from './MessageBody';
import { useMessageFrame } from './messageFrame';
import { SenderName } from './SenderName';

export function TextBubble({ body, quote }: { body: string; quote: ReactNode }): ReactNode {
  const { isOwn } = useMessageFrame();
  return (
    <Bubble isFilled={isOwn} className="px-3 py-2">
      <SenderName />
      {!!quote && <View className="-mx-0.5 my-1">{quote}</View>}
      <MessageBody body={body} isFilled={isOwn} />
    </Bubble>
  );
}
