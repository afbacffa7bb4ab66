import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useChatActions } from '@/components/chat/chatActions';
import { type MessageFrame, MessageFrameContext } from '@/components/messages/messageFrame';
import { Avatar } from '@/components/people/Avatar';
import { usePermissions } from '@/hooks/usePermissions';
import { useSession } from '@/hooks/useSession';
import type { EntryRow } from '@/store/chatRows';
import type { Person } from '@/store/people';

import { FailedItemBar } from './FailedItemBar';
import { MessageContent } from './MessageContent';
import { OutboxItemContent } from './OutboxItemContent';
import { SwipeToReply } from './SwipeToReply';

const AVATAR_SIZE = 30;

type MessageRowProps = EntryRow & {
  sender: Person;
  isRead: boolean;
  isHighlighted: boolean;
};

/** Its props are primitives and stable objects, so that it renders only when its own entry changes. */
export const MessageRow = memo(function MessageRow(row: MessageRowProps): ReactNode {
  const { sender, isFirstInGroup, isLastInGroup, isRead, isHighlighted } = row;
  const { userId } = useSession();
  const { canPost } = usePermissions();
  const { openMenu, startReply } = useChatActions();

  const isOwn = row.type === 'outboxItem' || row.message.senderId === userId;
  const frame: MessageFrame = {
    sender,
    isOwn,
    isFirstInGroup,
    openMenu: () => openMenu(row),
    ...(row.type === 'message'
      ? { timestamp: row.message.sentAt, deliveryState: isRead ? 'read' : 'sent' }
      : { timestamp: row.item.createdAt, deliveryState: row.item.state }),
  };
  const canReply = canPost && row.type === 'message' && !row.message.deleted;

  return (
    <View className={isLastInGroup ? 'pb-2' : undefined}>
      <SwipeToReply onReply={canReply ? () => startReply(row.message.id) : undefined}>
        <View
          role="listitem"
          aria-selected={isHighlighted}
          className={clsx(
            'flex-row items-end gap-2 px-3 py-px',
            isHighlighted && 'bg-linkContainer',
          )}
        >
          {!isOwn && (
            <View style={{ width: AVATAR_SIZE }}>
              {isLastInGroup && <Avatar {...sender} size={AVATAR_SIZE} />}
            </View>
          )}
          <View className={clsx('flex-1', isOwn ? 'items-end' : 'items-start')}>
            <MessageFrameContext value={frame}>
              {row.type === 'message' ? (
                <MessageContent message={row.message} />
              ) : (
                <OutboxItemContent item={row.item} />
              )}
              {row.type === 'outboxItem' && row.item.state === 'failed' && (
                <FailedItemBar item={row.item} />
              )}
            </MessageFrameContext>
          </View>
        </View>
      </SwipeToReply>
    </View>
  );
});
