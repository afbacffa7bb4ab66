import { useShallow } from 'zustand/react/shallow';

import { describeErrorCode } from '@/api/errorText';
import { getPermissions, type Permissions } from '@/store/permissions';

import { useProjectValue } from './useProject';

export function usePermissions(): Permissions {
  return useProjectValue(useShallow(getPermissions));
}

/** Why a form for the team can no longer be posted, if the project changed while it was open. */
export function useTeamPostProblem(): string | undefined {
  const { canPost, canPostAsTeam } = usePermissions();
  if (canPostAsTeam) return undefined;
  return describeErrorCode(canPost ? 'permission_denied' : 'project_archived');
}
