import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardSegment } from './CardSegment';
import { RetryRow } from './RetryRow';
import { SectionTitle } from './SectionTitle';
import { Spinner } from './Spinner';

/** The part of an infinite query's result that a list needs to load further pages. */
export interface Paging {
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface SectionedListProps<Item> extends Pick<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Consecutive items with the same title form one section. */
  getSectionTitle: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** `card` draws each section as one card of rows. */
  appearance?: 'card' | 'plain';
  paging: Paging;
  footer?: ReactNode;
}

function PagingFooter({ paging }: { paging: Paging }): ReactNode {
  if (!paging.hasNextPage) return null;
  if (paging.isFetchNextPageError && !paging.isFetchingNextPage) {
    return <RetryRow message="Couldn't load more." onRetry={paging.fetchNextPage} />;
  }
  return <Spinner />;
}

/** A virtualized, paged list in titled sections. */
export function SectionedList<Item>({
  items,
  getKey,
  getSectionTitle,
  renderItem,
  appearance = 'card',
  paging,
  footer,
  ...refreshProps
}: SectionedListProps<Item>): ReactNode {
  const { bottom } = useSafeAreaInsets();

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const title = getSectionTitle(item);
    const isInSection = (neighbor: Item | undefined): boolean =>
      neighbor !== undefined && getSectionTitle(neighbor) === title;
    const isFirst = !isInSection(items[index - 1]);
    return (
      <View className={isFirst ? 'px-4 pt-4' : 'px-4'}>
        {isFirst && <SectionTitle title={title} />}
        {appearance === 'plain' ? (
          renderItem(item)
        ) : (
          <CardSegment isFirst={isFirst} isLast={!isInSection(items[index + 1])}>
            {renderItem(item)}
          </CardSegment>
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      // A new first item must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={() => {
        if (paging.hasNextPage && !paging.isFetchingNextPage && !paging.isFetchNextPageError) {
          void paging.fetchNextPage();
        }
      }}
      ListFooterComponent={
        <View className="pt-4" style={{ paddingBottom: bottom + 16 }}>
          <PagingFooter paging={paging} />
          {footer}
        </View>
      }
      {...refreshProps}
    />
  );
}
