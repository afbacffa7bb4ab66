import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { splitByLinks } from '@/lib/links';

interface LinkedTextProps extends TextProps {
  text: string;
  onLinkLongPress?: () => void;
}

/** A user's text, with its links, e-mail addresses and phone numbers made tappable. */
export function LinkedText({ text, onLinkLongPress, ...props }: LinkedTextProps): ReactNode {
  const { systemLinks } = useServices();
  const openLink = useAction((url: string) => systemLinks.openUrl(url));
  return (
    <Text {...props}>
      {splitByLinks(text).map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            variant={props.variant}
            color={props.color === 'onPrimary' ? 'onPrimary' : 'link'}
            className="underline"
            onPress={() => openLink.run(url)}
            onLongPress={onLinkLongPress}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}
