import { type ReactNode, useState } from 'react';

import type { DocumentFilter } from '@/api/queries';
import type { DocumentListItem } from '@/api/types';
import { MeasurementLinkRow } from '@/components/measurements/MeasurementLinkRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { NoResults } from '@/components/ui/NoResults';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionedList } from '@/components/ui/SectionedList';
import { useDocumentList } from '@/hooks/useDocumentList';
import { formatPeriod } from '@/lib/dates';

import { DocumentMenu } from './DocumentMenu';
import { DocumentRow } from './DocumentRow';
import { getItemTitle } from './getItemTitle';
import { PhotoGrid } from './PhotoGrid';

const EMPTY_STATES = {
  all: { icon: 'folder-open', title: 'No documents yet' },
  plan: { icon: 'layers', title: 'No plans yet' },
  photo: { icon: 'images', title: 'No photos yet' },
  file: { icon: 'document', title: 'No files yet' },
  measurement: { icon: 'resize', title: 'No measurements yet' },
} as const;

export function DocumentList({ filter }: { filter: DocumentFilter }): ReactNode {
  const { items, query } = useDocumentList(filter);
  const [menuItem, setMenuItem] = useState<DocumentListItem | null>(null);

  if (!items) return <QueryFallback query={query} errorTitle="Can't load documents" />;
  if (items.length === 0) {
    return filter.query ? (
      <NoResults message={`No document matches “${filter.query}”.`} />
    ) : (
      <EmptyState
        {...EMPTY_STATES[filter.type ?? 'all']}
        message="Whatever is posted with + in the chat is filed here."
      />
    );
  }

  function renderRow(item: DocumentListItem): ReactNode {
    const menuButton = (
      <IconButton
        icon="ellipsis-vertical"
        label={`Options for ${getItemTitle(item)}`}
        variant="subtle"
        onPress={() => setMenuItem(item)}
      />
    );
    if (item.measurementLink) {
      return <MeasurementLinkRow link={item.measurementLink} control={menuButton} />;
    }
    if (!item.document) return null;
    return <DocumentRow item={item} listedDocument={item.document} control={menuButton} />;
  }

  return (
    <>
      {filter.type === 'photo' ? (
        <PhotoGrid items={items} paging={query} onOpenMenu={setMenuItem} />
      ) : (
        <SectionedList
          items={items}
          getKey={(item) => item.messageId}
          getSectionTitle={(item) => formatPeriod(item.sentAt)}
          renderItem={renderRow}
          paging={query}
        />
      )}
      {menuItem && <DocumentMenu item={menuItem} onClose={() => setMenuItem(null)} />}
    </>
  );
}
