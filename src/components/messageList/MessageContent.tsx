import type { ReactNode } from 'react';

import type { Message } from '@/api/types';
import { ChangeOrderCard } from '@/components/changeOrders/ChangeOrderCard';
import { useChatActions } from '@/components/chat/chatActions';
import { DocumentBubble } from '@/components/documents/DocumentBubble';
import { MeasurementCard } from '@/components/measurements/MeasurementCard';
import { BubbleButton } from '@/components/messages/BubbleButton';
import { DeletedBubble } from '@/components/messages/DeletedBubble';
import { useMessageFrame } from '@/components/messages/messageFrame';
import { Quote } from '@/components/messages/Quote';
import { TextBubble } from '@/components/messages/TextBubble';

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
