import type { ReactNode } from 'react';

import type { Message } from '@/api/types';
import { ChangeOrderCard } from '@/components/changeOrders/ChangeOrderCard';
import { DocumentBubble } from '@/components/documents/DocumentBubble';
import { MeasurementCard } from '@/components/measurements/MeasurementCard';

import { BubbleButton } from './BubbleButton';
import { useChatActions } from './chatActions';
import { DeletedBubble } from './DeletedBubble';
import { useMessageFrame } from './messageFrame';
import { Quote } from './Quote';
import { TextBubble } from './TextBubble';

/** Picks the bubble or card for a message of the server. */
export function MessageContent({ message }: { message: Message }): ReactNode {
  const { showMessage } = useChatActions();
  const { isOwn } = useMessageFrame();
  const { body, changeOrder, measurementLink, document, replyTo } = message;

  if (message.deleted) return <DeletedBubble />;
  if (changeOrder) return <ChangeOrderCard terms={changeOrder} changeOrder={changeOrder} />;
  if (measurementLink) return <MeasurementCard measurement={measurementLink} note={body} />;
  if (document) return <DocumentBubble document={document} body={body} />;
  return (
    <TextBubble
      body={body}
      quote={
        replyTo && (
          <BubbleButton onPress={() => showMessage(replyTo.sequence)}>
            <Quote quote={replyTo} isFilled={isOwn} />
          </BubbleButton>
        )
      }
    />
  );
}
