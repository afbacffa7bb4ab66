import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { type NativeScrollEvent, Platform, View } from 'react-native';

import type { ChatPosition } from '@/hooks/useChatPosition';
import { useReadTracking } from '@/hooks/useReadTracking';
import { type ChatRow, getRowSequence } from '@/store/chatRows';

import { JumpToLatestButton } from './JumpToLatestButton';
import { usePageLoader } from './usePageLoader';
import { useRowRenderer } from './useRowRenderer';
import { useScrollToTarget } from './useScrollToTarget';

// Within this fraction of the list's height from the end, the list follows new messages.
const FOLLOW_THRESHOLD = 0.15;
// A row counts as seen once it is fully visible or fills this much of the list for a moment.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 15, minimumViewTime: 250 };

function isScrolledToEnd({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distanceToEnd <= layoutMeasurement.height * FOLLOW_THRESHOLD;
}

function getRowKey(row: ChatRow): string {
  return row.key;
}

/** Rows of one type have similar views, which makes them cheap to recycle. */
function getRowType(row: ChatRow): string {
  return row.type === 'message' ? row.message.type : row.type;
}

interface MessageListProps {
  rows: ChatRow[];
  position: ChatPosition;
}

export function MessageList({ rows, position }: MessageListProps): ReactNode {
  const { hasOlderMessages = false, hasNewerMessages = false } = position.timeline ?? {};
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const { highlightedKey, listProps } = useScrollToTarget(listRef, rows, position);
  const renderRow = useRowRenderer(highlightedKey);
  const olderPage = usePageLoader({ direction: 'older', hasPage: hasOlderMessages });
  const newerPage = usePageLoader({ direction: 'newer', hasPage: hasNewerMessages });
  const [isAtEnd, setIsAtEnd] = useState(true);

  const [visibleSequence, setVisibleSequence] = useState<number>();
  const recordVisibleRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<ChatRow>[] }) => {
      setVisibleSequence(
        Math.max(0, ...viewableItems.map(({ item }) => getRowSequence(item) ?? 0)),
      );
    },
    [],
  );
  // What the list shows on its way to a target has not been read.
  useReadTracking(position.scrollTarget ? undefined : visibleSequence);

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        role="list"
        aria-label="Messages"
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold:
            hasNewerMessages || position.scrollTarget ? undefined : FOLLOW_THRESHOLD,
          // An animated scroll falls behind a burst of messages, and the list stops following.
          animateAutoScrollToBottom: false,
        }}
        onStartReached={olderPage.loadPage}
        onStartReachedThreshold={1}
        onEndReached={newerPage.loadPage}
        // The header keeps one height in every state, so that it never moves the rows.
        ListHeaderComponent={<View className="min-h-touch justify-center">{olderPage.status}</View>}
        ListFooterComponent={<View className="py-1.5">{newerPage.status}</View>}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={recordVisibleRows}
        onScroll={(event) => setIsAtEnd(isScrolledToEnd(event.nativeEvent))}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.select({ ios: 'interactive' })}
        {...listProps}
      />
      {(!isAtEnd || hasNewerMessages) && (
        <JumpToLatestButton onPress={() => position.setScrollTarget({ type: 'end' })} />
      )}
    </View>
  );
}
