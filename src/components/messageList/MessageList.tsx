import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import type { ChatPosition } from '@/hooks/useChatPosition';
import type { ChatRow } from '@/store/chatRows';

import { JumpToLatestButton } from './JumpToLatestButton';
import { usePageLoader } from './usePageLoader';
import { useReadTracking } from './useReadTracking';
import { useRowRenderer } from './useRowRenderer';
import { useScrollToTarget } from './useScrollToTarget';
import { useStableScroll } from './useStableScroll';

const CONTENT_POSITION_CONFIG = { startRenderingFromBottom: true };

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
  const scroll = useStableScroll(listRef, position);
  const viewabilityProps = useReadTracking({
    listRef,
    position,
    isFollowing: scroll.isFollowing,
    visibleLastRow: scroll.isFollowing && scroll.isAtEnd ? rows.at(-1) : undefined,
  });

  return (
    <View className="flex-1" onLayout={scroll.handleContainerLayout}>
      <FlashList
        ref={listRef}
        role="list"
        aria-label="Messages"
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        maintainVisibleContentPosition={CONTENT_POSITION_CONFIG}
        onStartReached={olderPage.loadPage}
        onStartReachedThreshold={1}
        onEndReached={newerPage.loadPage}
        // The header keeps one height in every state, so that it never moves the rows.
        ListHeaderComponent={<View className="min-h-touch justify-center">{olderPage.status}</View>}
        ListFooterComponent={<View>{newerPage.status}</View>}
        {...viewabilityProps}
        onScroll={scroll.handleScroll}
        onContentSizeChange={scroll.handleContentSizeChange}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        {...listProps}
      />
      {!scroll.isFollowing && (
        <JumpToLatestButton onPress={() => position.setScrollTarget({ type: 'end' })} />
      )}
    </View>
  );
}
