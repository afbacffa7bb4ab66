import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';

/** The empty state of a search. */
export function NoResults({ message }: { message: string }): ReactNode {
  return <EmptyState artwork="icon" icon="search" title="No results" message={message} />;
}
