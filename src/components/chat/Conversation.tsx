import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo } from 'react';

import { MessageList } from '@/components/messageList/MessageList';
import { ErrorState } from '@/components/ui/ErrorState';
import type { ChatPosition } from '@/hooks/useChatPosition';
import { useEntry } from '@/hooks/useEntry';
import { useProjectId } from '@/hooks/useProject';
import { useSession } from '@/hooks/useSession';
import { buildChatRows } from '@/store/chatRows';

import { ChatSkeleton } from './ChatSkeleton';
import { EmptyChat } from './EmptyChat';

/** The message list, or the loading, error or empty state in its place. */
export function Conversation({ position }: { position: ChatPosition }): ReactNode {
  const { timeline, unreadRange } = position;
  const projectId = useProjectId();
  const { userId, stores, sync } = useSession();
  const outboxItems = useEntry(stores.outboxes, projectId);
  const rows = useMemo(
    () => buildChatRows({ timeline, outboxItems, userId, unreadRange }),
    [timeline, outboxItems, userId, unreadRange],
  );

  const { mutate: updateTimelines, isError } = useMutation({
    mutationFn: () => sync.timelines.updateTimelines(projectId),
  });
  useEffect(() => updateTimelines(), [updateTimelines]);

  // Each timeline gets its own list, which starts at that timeline's target.
  if (rows.length > 0) {
    return <MessageList key={timeline?.anchorSequence} rows={rows} position={position} />;
  }
  if (timeline) return <EmptyChat />;
  if (isError) return <ErrorState title="Can't load this chat" onRetry={updateTimelines} />;
  return <ChatSkeleton />;
}
