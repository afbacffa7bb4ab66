import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { buildMessageSearchQuery, flattenPages } from '@/api/queries';
import type { Message, Project } from '@/api/types';
import { summarizeMessage } from '@/components/messages/messageText';
import { NoResults } from '@/components/ui/NoResults';
import { RetryRow } from '@/components/ui/RetryRow';
import { SectionedList } from '@/components/ui/SectionedList';
import { Spinner } from '@/components/ui/Spinner';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSession } from '@/hooks/useSession';
import { matchesQuery } from '@/lib/search';
import type { Stores } from '@/store/stores';

import { type SearchResult, SearchResultRow } from './SearchResultRow';

function searchCachedMessages(stores: Stores, query: string): Message[] {
  return Object.values(stores.timelines.getState())
    .flatMap((timeline) => timeline.messages)
    .filter((message) => !message.deleted && matchesQuery(summarizeMessage(message), query))
    .sort((a, b) => Date.parse(b.sentAt) - Date.parse(a.sentAt));
}

interface SearchResultsProps {
  projects: Project[];
  query: string;
}

/** Projects are matched on the device. Messages are too, when the server cannot be asked. */
export function SearchResults({ projects, query }: SearchResultsProps): ReactNode {
  const { api, stores } = useSession();
  const debouncedQuery = useDebouncedValue(query);
  const search = useInfiniteQuery({
    ...buildMessageSearchQuery(api, debouncedQuery),
    placeholderData: keepPreviousData,
  });
  const isSearching = query !== debouncedQuery || search.isPending || search.isPlaceholderData;
  const hasFailed = search.isError && !search.isFetchNextPageError;

  const projectResults = projects
    .filter(({ name, siteAddress }) => matchesQuery(`${name} ${siteAddress}`, query))
    .map((project) => ({ project }));
  const messages = hasFailed
    ? searchCachedMessages(stores, query)
    : (flattenPages(search.data) ?? []);
  const messageResults = messages.flatMap((message) => {
    const project = projects.find(({ id }) => id === message.projectId);
    return project ? { project, message } : [];
  });
  const results: SearchResult[] = [...projectResults, ...messageResults];

  if (results.length === 0 && !isSearching && !hasFailed) {
    return <NoResults message={`No project or message matches “${query}”.`} />;
  }
  const retryRow = (
    <RetryRow message="Searching older messages needs a connection." onRetry={search.refetch} />
  );
  return (
    <SectionedList
      items={results}
      getKey={({ project, message }) => (message ?? project).id}
      getSectionTitle={({ message }) => (message ? 'Messages' : 'Projects')}
      renderItem={(result) => <SearchResultRow {...result} query={query} />}
      paging={search}
      footer={isSearching ? <Spinner /> : hasFailed && retryRow}
    />
  );
}
