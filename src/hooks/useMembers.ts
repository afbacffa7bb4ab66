import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { buildMembersQuery } from '@/api/queries';
import type { Member } from '@/api/types';

import { useProjectId } from './useProject';
import { useSession } from './useSession';

function selectCurrentMembers(members: Member[]): Member[] {
  return members.filter((member) => member.removedAt === null);
}

/** The people who are in the screen's project now. */
export function useMembers(): UseQueryResult<Member[]> {
  const { api } = useSession();
  return useQuery({ ...buildMembersQuery(api, useProjectId()), select: selectCurrentMembers });
}

/** Undefined until the members are loaded. */
export function useClientNames(): string[] | undefined {
  return useMembers()
    .data?.filter((member) => member.role === 'client')
    .map((member) => member.displayName);
}
