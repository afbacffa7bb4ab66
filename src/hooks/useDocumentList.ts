import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { buildDocumentsQuery, type DocumentFilter, flattenPages } from '@/api/queries';
import type { DocumentListItem } from '@/api/types';
import { matchesQuery } from '@/lib/search';

import { usePlans } from './usePlans';
import { useProjectId } from './useProject';
import { useSession } from './useSession';

interface DocumentListState {
  /** Undefined while there is nothing to show, neither fetched nor cached. */
  items: DocumentListItem[] | undefined;
  query: UseInfiniteQueryResult<InfiniteData<{ results: DocumentListItem[] }>>;
}

function matchesFilter(
  { type, body, document, measurementLink }: DocumentListItem,
  filter: DocumentFilter,
): boolean {
  const text = [body, document?.fileName, document?.planName, measurementLink?.name].join(' ');
  return (!filter.type || type === filter.type) && matchesQuery(text, filter.query ?? '');
}

/** Until the server answers, and offline, `filter` is applied to the lists that are on the device. */
export function useDocumentList(filter: DocumentFilter): DocumentListState {
  const projectId = useProjectId();
  const { api, queryClient } = useSession();
  const query = useInfiniteQuery(buildDocumentsQuery(api, projectId, filter));
  const plans = usePlans();
  if (query.data) return { items: flattenPages(query.data), query };

  const unfilteredList = queryClient.getQueryData(buildDocumentsQuery(api, projectId, {}).queryKey);
  const isCacheComplete = !!plans && unfilteredList?.pages.at(-1)?.nextCursor === null;
  const matchingItems = (flattenPages(unfilteredList) ?? [])
    .filter(({ type }) => type !== 'plan')
    .concat(plans ?? [])
    .filter((item) => matchesFilter(item, filter))
    .sort((a, b) => b.messageSequence - a.messageSequence);
  return { items: isCacheComplete || matchingItems.length > 0 ? matchingItems : undefined, query };
}
