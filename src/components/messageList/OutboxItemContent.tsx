import type { ReactNode } from 'react';

import { ChangeOrderCard } from '@/components/changeOrders/ChangeOrderCard';
import { DocumentBubble } from '@/components/documents/DocumentBubble';
import { UploadBubble } from '@/components/documents/UploadBubble';
import { MeasurementCard } from '@/components/measurements/MeasurementCard';
import { UnsentQuote } from '@/components/messages/Quote';
import { TextBubble } from '@/components/messages/TextBubble';
import type { OutboxItem } from '@/store/outboxItem';

/** Picks the bubble or card for a post that the server has not confirmed. */
export function OutboxItemContent({ item: { post, attachment } }: { item: OutboxItem }): ReactNode {
  switch (post.type) {
    case 'text':
      return (
        <TextBubble
          body={post.body}
          quote={post.replyToId && <UnsentQuote messageId={post.replyToId} isFilled />}
        />
      );
    case 'upload':
      return attachment && <UploadBubble post={post} attachment={attachment} />;
    case 'repost':
      return <DocumentBubble document={post.document} body="" />;
    case 'changeOrder':
      return <ChangeOrderCard terms={post} uploadPath={attachment?.path} />;
    case 'measurement':
      return <MeasurementCard measurement={post.measurementProject} note={post.body} />;
  }
}
