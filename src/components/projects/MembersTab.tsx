import type { ReactNode } from 'react';

import type { Role } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { RetryRow } from '@/components/ui/RetryRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMembers } from '@/hooks/useMembers';
import { usePermissions } from '@/hooks/usePermissions';
import { useProjectId } from '@/hooks/useProject';

import { MemberRow } from './MemberRow';
import { ProjectSettings } from './ProjectSettings';

const ROLE_ORDER: Role[] = ['owner', 'member', 'client'];

function MemberList(): ReactNode {
  const { data: members, isError, refetch } = useMembers();
  if (!members) {
    return isError ? (
      <RetryRow message="Couldn't load the members." onRetry={refetch} />
    ) : (
      <ListSkeleton rowCount={3} />
    );
  }
  const sortedMembers = ROLE_ORDER.flatMap((role) =>
    members.filter((member) => member.role === role),
  );
  return (
    <RowGroup>
      {sortedMembers.map((member) => (
        <MemberRow key={member.userId} member={member} />
      ))}
    </RowGroup>
  );
}

export function MembersTab(): ReactNode {
  const navigation = useAppNavigation();
  const projectId = useProjectId();
  const { canManage } = usePermissions();
  return (
    <ScrollContent>
      {canManage && (
        <Button
          label="Invite"
          icon="person-add"
          variant="tonal"
          onPress={() => navigation.navigate('Invite', { projectId })}
        />
      )}
      <MemberList />
      <ProjectSettings />
    </ScrollContent>
  );
}
