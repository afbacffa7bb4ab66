import type { FlashListProps, FlashListRef, ViewToken } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useLayoutEffect, useRef } from 'react';

import { useActivity } from '@/hooks/useActivities';
import type { ChatPosition } from '@/hooks/useChatPosition';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useSession } from '@/hooks/useSession';
import { type ChatRow, getRowSequence } from '@/store/chatRows';

// A row counts as seen once about a line of it has been in view for a moment.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 4, minimumViewTime: 250 };

interface ReadTrackingOptions {
  listRef: RefObject<FlashListRef<ChatRow> | null>;
  position: ChatPosition;
  isFollowing: boolean;
  /** The list's last row, while it is known to be in view. */
  visibleLastRow: ChatRow | undefined;
}

/** Marks as read what the user can really see. Returns the props that the list needs for it. */
export function useReadTracking({
  listRef,
  position,
  isFollowing,
  visibleLastRow,
}: ReadTrackingOptions): Pick<
  FlashListProps<ChatRow>,
  'viewabilityConfig' | 'onViewableItemsChanged'
> {
  const { scrollTarget, showFirstUnread } = position;
  const { sync } = useSession();
  const { project, unreadCount } = useActivity();
  const isScreenVisible = useIsScreenVisible();
  const previousUnreadCountRef = useRef(unreadCount);
  const isTrackingRef = useRef(false);

  // Following the end would skip messages that arrive in a batch or while the screen is hidden.
  // The list scrolls to the first of them instead, and tracking pauses until it is there.
  useLayoutEffect(() => {
    const hasBacklog = isFollowing && unreadCount > previousUnreadCountRef.current + 1;
    isTrackingRef.current = isScreenVisible && !scrollTarget && !hasBacklog;
    if (!isScreenVisible) return;
    previousUnreadCountRef.current = unreadCount;
    if (hasBacklog && !scrollTarget) showFirstUnread();
  }, [isScreenVisible, isFollowing, unreadCount, scrollTarget, showFirstUnread]);

  const markRowsRead = useCallback(
    (rows: ChatRow[]) => {
      const sequence = Math.max(0, ...rows.map((row) => getRowSequence(row) ?? 0));
      if (isTrackingRef.current) sync.readMarkers.markRead(project.id, sequence);
    },
    [project.id, sync],
  );

  useEffect(() => {
    if (!isScreenVisible || scrollTarget) return;
    if (visibleLastRow) markRowsRead([visibleLastRow]);
    listRef.current?.recomputeViewableItems();
  }, [isScreenVisible, scrollTarget, visibleLastRow, markRowsRead, listRef]);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<ChatRow>[] }) =>
      markRowsRead(viewableItems.map(({ item }) => item)),
    [markRowsRead],
  );
  return { viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged };
}
