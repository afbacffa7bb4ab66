import { useQuery } from '@tanstack/react-query';

import { buildPlansQuery } from '@/api/queries';
import type { DocumentListItem } from '@/api/types';

import { useProjectId } from './useProject';
import { useSession } from './useSession';

/** The latest version of each plan in the screen's project; undefined until the list is loaded. */
export function usePlans(): DocumentListItem[] | undefined {
  const { api } = useSession();
  // Sync keeps the list current, and every document row would otherwise refetch it on mount.
  return useQuery({ ...buildPlansQuery(api, useProjectId()), refetchOnMount: false }).data;
}
