import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MessageQuote } from '@/api/types';
import { Text } from '@/components/ui/Text';
import { useLoadedMessage } from '@/hooks/useLoadedMessage';
import { usePeople } from '@/hooks/usePeople';
import { useProjectId } from '@/hooks/useProject';

import { buildQuote, describeQuote } from './messageText';

interface QuoteProps {
  /** Undefined when the quoted message is not loaded. */
  quote: MessageQuote | undefined;
  isFilled?: boolean;
}

export function Quote({ quote, isFilled = false }: QuoteProps): ReactNode {
  const getPerson = usePeople(useProjectId(), { isCacheOnly: true });
  return (
    <View
      className={clsx(
        'flex-row overflow-hidden rounded-[10px]',
        isFilled ? 'bg-blueprint' : 'bg-surfaceMuted',
      )}
    >
      <View className={clsx('w-[3px]', isFilled ? 'bg-onPrimary' : 'bg-link')} />
      <View className="shrink px-2.5 py-1.5">
        <Text variant="label" color={isFilled ? 'onPrimary' : 'link'} numberOfLines={1}>
          {quote ? getPerson(quote.senderId).name : 'Reply'}
        </Text>
        <Text
          variant="label"
          weight="regular"
          color={isFilled ? 'onPrimary' : 'textSecondary'}
          numberOfLines={2}
        >
          {quote ? describeQuote(quote) : 'An earlier message'}
        </Text>
      </View>
    </View>
  );
}

interface UnsentQuoteProps {
  messageId: string;
  isFilled?: boolean;
}

/** Quotes a message by id. Drafts and outbox items store only the id, so they hold no deleted text. */
export function UnsentQuote({ messageId, isFilled }: UnsentQuoteProps): ReactNode {
  const message = useLoadedMessage(({ id }) => id === messageId);
  return <Quote quote={message && buildQuote(message)} isFilled={isFilled} />;
}
