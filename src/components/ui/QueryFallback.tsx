import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => Promise<unknown> };
  errorTitle: string;
}

/** Stands in for the content of a query that has no data: a skeleton, or the error with Retry. */
export function QueryFallback({ query, errorTitle }: QueryFallbackProps): ReactNode {
  if (query.isError) return <ErrorState title={errorTitle} onRetry={query.refetch} />;
  return (
    <View className="flex-1 overflow-hidden p-4">
      <ListSkeleton />
    </View>
  );
}
