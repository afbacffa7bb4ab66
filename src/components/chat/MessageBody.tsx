import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { splitByLinks } from '@/lib/links';

import { useMessageFrame } from './messageFrame';
import { MessageMeta } from './MessageMeta';

interface MessageBodyProps {
  body: string;
  isFilled?: boolean;
}

/** A message's text with tappable links, and its time at the end of the last line. */
export function MessageBody({ body, isFilled = false }: MessageBodyProps): ReactNode {
  const { systemLinks } = useServices();
  const { openMenu } = useMessageFrame();
  const openLink = useAction((url: string) => systemLinks.openUrl(url));
  const color = isFilled ? 'onPrimary' : 'text';
  return (
    <View>
      <Text>
        <Text color={color}>
          {splitByLinks(body).map(({ text, url }, index) =>
            url ? (
              <Text
                key={index}
                role="link"
                color={isFilled ? color : 'link'}
                className="underline"
                onPress={() => openLink.run(url)}
                onLongPress={openMenu}
              >
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
        <MessageMeta isSpacer />
      </Text>
      <View className="absolute bottom-0 right-0">
        <MessageMeta color={isFilled ? 'onPrimaryMuted' : 'textSecondary'} />
      </View>
    </View>
  );
}
