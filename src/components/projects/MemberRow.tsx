import { type ReactNode, useState } from 'react';

import type { Member } from '@/api/types';
import { Avatar } from '@/components/people/Avatar';
import { ROLE_DESCRIPTIONS, ROLE_PHRASES, ROLE_PILLS } from '@/components/people/roles';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { usePermissions } from '@/hooks/usePermissions';
import { useProjectId } from '@/hooks/useProject';
import { useSession } from '@/hooks/useSession';
import { joinDetails } from '@/lib/text';

/** One member. The owner can tap it to change the member's role or to remove them. */
export function MemberRow({ member }: { member: Member }): ReactNode {
  const { userId: ownUserId, api, sync } = useSession();
  const projectId = useProjectId();
  const { canManage } = usePermissions();
  const [overlay, setOverlay] = useState<'menu' | 'changeRole' | 'remove' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  const { userId, displayName, companyName, email, avatarUrl } = member;
  const isOwnRow = userId === ownUserId;
  const otherRole = member.role === 'client' ? 'member' : 'client';
  const params = { path: { projectId, userId } };

  async function changeRole(): Promise<void> {
    await api.PATCH('/api/v1/projects/{projectId}/members/{userId}', {
      params,
      body: { role: otherRole },
    });
    await sync.lists.refreshTopics(projectId, ['members']);
  }

  async function removeMember(): Promise<void> {
    await api.DELETE('/api/v1/projects/{projectId}/members/{userId}', { params });
    await sync.lists.refreshTopics(projectId, ['members']);
  }

  return (
    <>
      <ListRow
        leading={<Avatar id={userId} name={displayName} avatarUrl={avatarUrl} size={40} />}
        title={isOwnRow ? `${displayName} (you)` : displayName}
        titleAccessory={<Pill {...ROLE_PILLS[member.role]} />}
        subtitle={isOwnRow ? companyName || email : (email ?? companyName)}
        onPress={canManage && !isOwnRow ? () => setOverlay('menu') : undefined}
      />
      {overlay === 'menu' && (
        <ActionSheet
          title={joinDetails(displayName, companyName)}
          actions={[
            {
              icon: 'swap-horizontal',
              label: `Make ${ROLE_PHRASES[otherRole]}`,
              onPress: () => setOverlay('changeRole'),
            },
            {
              icon: 'person-remove-outline',
              label: 'Remove from project',
              isDestructive: true,
              onPress: () => setOverlay('remove'),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'changeRole' && (
        <ConfirmDialog
          title={`Make ${displayName} ${ROLE_PHRASES[otherRole]}?`}
          message={`${ROLE_DESCRIPTIONS[otherRole]} The share code for joining as ${ROLE_PHRASES[member.role]} stops working.`}
          confirmLabel="Change role"
          onConfirm={changeRole}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'remove' && (
        <ConfirmDialog
          title={`Remove ${displayName}?`}
          message="They lose access right away, and this project's share codes stop working. Their messages stay in the chat."
          confirmLabel="Remove"
          isDestructive
          onConfirm={removeMember}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
