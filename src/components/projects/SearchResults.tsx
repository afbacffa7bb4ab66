import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { buildMessageSearchQuery } from '@/api/queries';
import type { Project } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { RetryRow } from '@/components/ui/RetryRow';
import { SectionedList } from '@/components/ui/SectionedList';
import { Spinner } from '@/components/ui/Spinner';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSession } from '@/hooks/useSession';
import { matchesQuery } from '@/lib/search';

import { type SearchResult, SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  projects: Project[];
  query: string;
}

/** Projects are matched on the device, so they are found offline too; messages on the server. */
export function SearchResults({ projects, query }: SearchResultsProps): ReactNode {
  const { api } = useSession();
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
  const messageResults = (search.data?.pages ?? [])
    .flatMap((page) => page.results)
    .flatMap((message) => {
      const project = projects.find(({ id }) => id === message.projectId);
      return project ? { project, message } : [];
    });
  const results: SearchResult[] = [...projectResults, ...messageResults];

  if (results.length === 0 && !isSearching && !hasFailed) {
    return (
      <EmptyState
        artwork="icon"
        icon="search"
        title="No results"
        message={`No project or message matches “${query}”.`}
      />
    );
  }
  return (
    <SectionedList
      items={results}
      getKey={({ project, message }) => (message ?? project).id}
      getSectionTitle={({ message }) => (message ? 'Messages' : 'Projects')}
      renderItem={(result) => <SearchResultRow {...result} query={query} />}
      paging={search}
      footer={
        isSearching ? (
          <Spinner />
        ) : (
          hasFailed && (
            <RetryRow message="Searching messages needs a connection." onRetry={search.refetch} />
          )
        )
      }
    />
  );
}
