import { useShallow } from 'zustand/react/shallow';

import { describeErrorCode } from '@/api/errorText';
import type { Project } from '@/api/types';

import { useProjectValue } from './useProject';

/** What the app offers the user in a project. The server enforces the same rules. */
export interface Permissions {
  isOwner: boolean;
  /** Messages, photos and files. */
  canPost: boolean;
  /** Plans, change orders and measurement links. */
  canPostAsTeam: boolean;
  /** Inviting, editing the project and changing its members. */
  canManage: boolean;
  canDecideChangeOrders: boolean;
}

function getPermissions({ role, status }: Project): Permissions {
  const isActive = status === 'active';
  return {
    isOwner: role === 'owner',
    canPost: isActive,
    canPostAsTeam: isActive && role !== 'client',
    canManage: isActive && role === 'owner',
    canDecideChangeOrders: isActive && role === 'client',
  };
}

export function usePermissions(): Permissions {
  return useProjectValue(useShallow(getPermissions));
}

/** Why a form for the team can no longer be posted, if the project changed while it was open. */
export function useTeamPostProblem(): string | undefined {
  const { canPost, canPostAsTeam } = usePermissions();
  if (canPostAsTeam) return undefined;
  return describeErrorCode(canPost ? 'permission_denied' : 'project_archived');
}
