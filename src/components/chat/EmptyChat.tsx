import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { useProjectId } from '@/hooks/useProject';

export function EmptyChat(): ReactNode {
  const navigation = useAppNavigation();
  const projectId = useProjectId();
  const { canManage } = usePermissions();
  return (
    <EmptyState
      icon="chatbubbles"
      title="No messages yet"
      message="Messages, photos, plans and change orders for this job all go here."
    >
      {canManage && (
        <Button
          label="Invite people"
          icon="person-add"
          variant="tonal"
          onPress={() => navigation.navigate('Invite', { projectId })}
        />
      )}
    </EmptyState>
  );
}
