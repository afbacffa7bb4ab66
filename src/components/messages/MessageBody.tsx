import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { LinkedText } from './LinkedText';
import { useMessageFrame } from './messageFrame';
import { MessageMeta } from './MessageMeta';

// Hebrew, Arabic and related scripts, whose last line ends on the left.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;

interface MessageBodyProps {
  body: string;
  isFilled?: boolean;
}

/** A message's text, and its time at the end of the last line. */
export function MessageBody({ body, isFilled = false }: MessageBodyProps): ReactNode {
  const { openMenu } = useMessageFrame();
  const isMetaInline = !RIGHT_TO_LEFT_PATTERN.test(body);
  return (
    <View>
      <Text>
        <LinkedText
          text={body}
          color={isFilled ? 'onPrimary' : 'text'}
          onLinkLongPress={openMenu}
        />
        {isMetaInline && <MessageMeta isSpacer />}
      </Text>
      <View className={isMetaInline ? 'absolute bottom-0 right-0' : 'items-end'}>
        <MessageMeta color={isFilled ? 'onPrimaryMuted' : 'textSecondary'} />
      </View>
    </View>
  );
}
