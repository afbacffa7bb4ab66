import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { buildMembersQuery } from '@/api/queries';
import { FORMER_MEMBER, type GetPerson, indexPeople, UNKNOWN_PERSON } from '@/store/people';

import { useSession } from './useSession';

/** Resolves user ids in a project's members. With `isCacheOnly`, it makes no request. */
export function usePeople(projectId: string, { isCacheOnly = false } = {}): GetPerson {
  const { api, queryClient } = useSession();
  const query = buildMembersQuery(api, projectId);
  const { data: people } = useQuery({
    ...query,
    select: indexPeople,
    enabled: !isCacheOnly,
    // The end of a refetch changes `isListCurrent`, even when `data` is unchanged.
    notifyOnChangeProps: ['data', 'isFetching'],
  });
  const isListCurrent = !!people && !queryClient.getQueryState(query.queryKey)?.isInvalidated;

  return useCallback(
    (userId) => {
      if (userId === null) return FORMER_MEMBER;
      return people?.[userId] ?? (isListCurrent ? FORMER_MEMBER : UNKNOWN_PERSON);
    },
    [people, isListCurrent],
  );
}
