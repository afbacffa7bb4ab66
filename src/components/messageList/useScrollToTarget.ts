import { useIsFocused } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useState } from 'react';

import type { ChatPosition } from '@/hooks/useChatPosition';
import { type ChatRow, getRowSequence, hasRowsAround } from '@/store/chatRows';

// Long enough to find the message after the list has moved.
const HIGHLIGHT_DURATION_MS = 2_000;
// A fraction of the list's height, which leaves the preceding messages in view.
const MESSAGE_VIEW_POSITION = 0.3;

/** The index of the target's row, or -1 while the rows do not include it. */
function findTargetIndex(rows: ChatRow[], { timeline, scrollTarget }: ChatPosition): number {
  if (!scrollTarget) return -1;
  if (scrollTarget.type === 'end') {
    return timeline?.anchorSequence === undefined ? rows.length - 1 : -1;
  }
  if (!hasRowsAround(timeline, scrollTarget.sequence)) return -1;

  const dividerIndex =
    scrollTarget.type === 'firstUnread'
      ? rows.findIndex((row) => row.type === 'unreadDivider')
      : -1;
  if (dividerIndex >= 0) return dividerIndex;
  return rows.findIndex((row) => (getRowSequence(row) ?? 0) >= scrollTarget.sequence);
}

interface TargetScrolling {
  highlightedKey: string | null;
  listProps: Pick<FlashListProps<ChatRow>, 'initialScrollIndex' | 'onLoad'>;
}

/** Scrolls the list to `position.scrollTarget`, clears the target and highlights a target message. */
export function useScrollToTarget(
  listRef: RefObject<FlashListRef<ChatRow> | null>,
  rows: ChatRow[],
  position: ChatPosition,
): TargetScrolling {
  const { scrollTarget, setScrollTarget } = position;
  const isFocused = useIsFocused();
  const index = findTargetIndex(rows, position);
  const targetKey = rows[index]?.key;
  const [initialScrollIndex] = useState(index >= 0 ? index : undefined);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [highlightedKey, setHighlightedKey] = useState<string | null>(null);

  useEffect(() => {
    const list = listRef.current;
    if (!list || !isListLoaded || !isFocused || !scrollTarget || !targetKey) return;
    let isCurrent = true;
    const scrolling =
      scrollTarget.type === 'end'
        ? list.scrollToEnd({ animated: false })
        : list.scrollToIndex({
            index,
            animated: false,
            viewPosition: scrollTarget.type === 'message' ? MESSAGE_VIEW_POSITION : 0,
          });
    void Promise.resolve(scrolling).then(() => {
      if (!isCurrent) return;
      setScrollTarget(null);
      if (scrollTarget.type === 'message') setHighlightedKey(targetKey);
    });
    return () => {
      isCurrent = false;
    };
  }, [listRef, isListLoaded, isFocused, scrollTarget, index, targetKey, setScrollTarget]);

  useEffect(() => {
    if (!highlightedKey) return;
    const timer = setTimeout(() => setHighlightedKey(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedKey]);

  return { highlightedKey, listProps: { initialScrollIndex, onLoad: () => setIsListLoaded(true) } };
}
