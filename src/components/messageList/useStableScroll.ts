import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { ChatPosition } from '@/hooks/useChatPosition';
import type { ChatRow } from '@/store/chatRows';

// Less than one bubble, so that the last message is in view while the list counts as at the bottom.
const FOLLOW_DISTANCE = 32;

interface ScrollMetrics {
  offset: number;
  contentHeight: number;
  containerHeight: number;
}

interface StableScroll {
  isFollowing: boolean;
  /** As last measured. A list that is following can be behind its end for a moment. */
  isAtEnd: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleContentSizeChange: (width: number, height: number) => void;
  handleContainerLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Keeps the list at the bottom until the user scrolls up, and otherwise keeps its rows still.
 * FlashList's own autoscroll goes by distance alone, so a burst of messages outruns it.
 */
export function useStableScroll(
  listRef: RefObject<FlashListRef<ChatRow> | null>,
  { timeline, scrollTarget }: ChatPosition,
): StableScroll {
  const [isFollowing, setIsFollowing] = useState(!scrollTarget || scrollTarget.type === 'end');
  const [isAtEnd, setIsAtEnd] = useState(false);
  const metricsRef = useRef<ScrollMetrics>({
    offset: 0,
    contentHeight: Infinity,
    containerHeight: 0,
  });
  const containerTopRef = useRef<number>(null);
  const shouldFollow = scrollTarget ? scrollTarget.type === 'end' : isFollowing;

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    const metrics = { ...metricsRef.current, ...changes };
    const hasReachedEnd =
      metrics.contentHeight - metrics.offset - metrics.containerHeight <= FOLLOW_DISTANCE;
    // When the content changes size, it is the list that corrects the offset, not the user.
    const hasScrolledUp =
      metrics.offset < metricsRef.current.offset &&
      metrics.contentHeight === metricsRef.current.contentHeight;
    metricsRef.current = metrics;
    setIsAtEnd(hasReachedEnd);
    setIsFollowing(
      !timeline?.hasNewerMessages && (hasReachedEnd || (shouldFollow && !hasScrolledUp)),
    );
  }

  function scrollToEnd(): void {
    const sendCommand = (): void =>
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    sendCommand();
    // Android runs a command before it mounts the same frame's views, so it can miss a new row.
    requestAnimationFrame(() => requestAnimationFrame(sendCommand));
  }

  // A height of zero means that the screen is hidden, and says nothing about the list.
  return {
    isFollowing,
    isAtEnd,
    handleScroll: ({ nativeEvent: { contentOffset, contentSize } }) => {
      updateMetrics({ offset: contentOffset.y, contentHeight: contentSize.height });
    },
    handleContentSizeChange: (_width, contentHeight) => {
      if (contentHeight === 0) return;
      updateMetrics({ contentHeight });
      if (shouldFollow) scrollToEnd();
    },
    handleContainerLayout: ({ nativeEvent: { layout } }) => {
      const list = listRef.current;
      if (!list || layout.height === 0) return;
      // A list that grows stays at its end by itself, and scrolling it would stop a fling.
      const hasGrown = layout.height > (metricsRef.current.containerHeight || Infinity);
      // A banner that appears or disappears above the list moves its top edge.
      const shift = layout.y - (containerTopRef.current ?? layout.y);
      containerTopRef.current = layout.y;
      updateMetrics({ containerHeight: layout.height });
      if (shouldFollow && !hasGrown) scrollToEnd();
      if (!shouldFollow && shift !== 0) {
        list.scrollToOffset({
          offset: list.getAbsoluteLastScrollOffset() + shift,
          animated: false,
        });
      }
    },
  };
}
