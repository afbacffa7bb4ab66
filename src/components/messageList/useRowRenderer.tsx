import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback } from 'react';

import { describeSystemEvent } from '@/components/messages/messageText';
import { useMembers } from '@/hooks/useMembers';
import { usePeople } from '@/hooks/usePeople';
import { useProjectId } from '@/hooks/useProject';
import { useSession } from '@/hooks/useSession';
import type { ChatRow } from '@/store/chatRows';

import { MessageRow } from './MessageRow';
import { DaySeparator, SystemNotice, UnreadDivider } from './NoticeRows';

/** Returns the list's `renderItem`, which adds senders and read states to the rows. */
export function useRowRenderer(highlightedKey: string | null): ListRenderItem<ChatRow> {
  const { userId } = useSession();
  const getPerson = usePeople(useProjectId());
  const otherMembers = useMembers().data?.filter((member) => member.userId !== userId) ?? [];
  const othersReadSequence = Math.max(0, ...otherMembers.map((member) => member.lastReadSequence));

  return useCallback(
    ({ item: { key, ...row } }) => {
      switch (row.type) {
        case 'day':
          return <DaySeparator timestamp={row.timestamp} />;
        case 'unreadDivider':
          return <UnreadDivider unreadCount={row.unreadCount} />;
        case 'system': {
          const senderName = getPerson(row.message.senderId).name;
          const subjectName = getPerson(row.event.subjectUserId).name;
          return (
            <SystemNotice
              kind={row.event.kind}
              text={describeSystemEvent(row.event, { senderName, subjectName })}
            />
          );
        }
        case 'outboxItem':
          return (
            <MessageRow {...row} sender={getPerson(userId)} isRead={false} isHighlighted={false} />
          );
        case 'message': {
          const { senderId, sequence } = row.message;
          const isRead = senderId === userId && sequence <= othersReadSequence;
          return (
            <MessageRow
              {...row}
              sender={getPerson(senderId)}
              isRead={isRead}
              isHighlighted={key === highlightedKey}
            />
          );
        }
      }
    },
    [userId, getPerson, othersReadSequence, highlightedKey],
  );
}
