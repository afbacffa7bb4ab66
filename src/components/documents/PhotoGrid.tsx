import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Document, DocumentListItem } from '@/api/types';
import { FillImage } from '@/components/ui/FillImage';
import { Icon } from '@/components/ui/Icon';
import { type Paging, SectionedList } from '@/components/ui/SectionedList';
import { useIsAvailableOffline, useThumbnailUri } from '@/hooks/useDocumentFiles';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { formatMonth } from '@/lib/dates';

import { getItemTitle } from './getItemTitle';

const COLUMN_INDEXES = [0, 1, 2];

interface PhotoTileProps {
  document: Document;
  title: string;
  onOpenMenu: () => void;
}

function PhotoTile({ document, title, onOpenMenu }: PhotoTileProps): ReactNode {
  const imageUri = useThumbnailUri(document);
  const isAvailableOffline = useIsAvailableOffline(document);
  const openDocument = useOpenDocument();
  return (
    <>
      <Pressable
        role="button"
        aria-label={title}
        onPress={() => openDocument(document)}
        onLongPress={onOpenMenu}
        className="flex-1 items-center justify-center overflow-hidden rounded-field bg-border active:opacity-70"
      >
        <Icon name="image-outline" size={26} />
        {imageUri && <FillImage uri={imageUri} />}
      </Pressable>
      {isAvailableOffline && (
        <View className="pointer-events-none absolute bottom-1.5 left-1.5 rounded-full bg-scrim/60 p-1">
          <Icon name="cloud-done-outline" size={15} color="onPrimary" label="Available offline" />
        </View>
      )}
      <Pressable
        role="button"
        aria-label={`Options for ${title}`}
        onPress={onOpenMenu}
        className="absolute right-0 top-0 size-touch items-end p-1.5 active:opacity-60"
      >
        <View className="rounded-full bg-scrim/60 p-1">
          <Icon name="ellipsis-vertical" size={15} color="onPrimary" />
        </View>
      </Pressable>
    </>
  );
}

interface GridRow {
  month: string;
  items: DocumentListItem[];
}

function buildGridRows(items: DocumentListItem[]): GridRow[] {
  const rows: GridRow[] = [];
  for (const item of items) {
    const month = formatMonth(item.sentAt);
    const lastRow = rows.at(-1);
    if (lastRow?.month === month && lastRow.items.length < COLUMN_INDEXES.length) {
      lastRow.items.push(item);
    } else {
      rows.push({ month, items: [item] });
    }
  }
  return rows;
}

interface PhotoGridProps {
  items: DocumentListItem[];
  paging: Paging;
  onOpenMenu: (item: DocumentListItem) => void;
}

export function PhotoGrid({ items, paging, onOpenMenu }: PhotoGridProps): ReactNode {
  function renderCell(item: DocumentListItem | undefined): ReactNode {
    return (
      item?.document && (
        <PhotoTile
          document={item.document}
          title={getItemTitle(item)}
          onOpenMenu={() => onOpenMenu(item)}
        />
      )
    );
  }

  return (
    <SectionedList
      appearance="plain"
      items={buildGridRows(items)}
      getKey={(row) => row.items.map((item) => item.messageId).join()}
      getSectionTitle={(row) => row.month}
      paging={paging}
      renderItem={(row) => (
        <View className="flex-row gap-1.5 pb-1.5">
          {COLUMN_INDEXES.map((index) => (
            <View key={index} className="aspect-square flex-1">
              {renderCell(row.items[index])}
            </View>
          ))}
        </View>
      )}
    />
  );
}
