import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Invite } from '@/api/types';
import { ROLE_PILLS } from '@/components/people/roles';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { TextButton } from '@/components/ui/TextButton';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { formatExpiry } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

export function PendingInviteRow({ invite }: { invite: Invite }): ReactNode {
  const { api, sync } = useSession();
  const title = invite.email ?? `Code ${invite.code}`;
  const revocation = useAction(async () => {
    await api.DELETE('/api/v1/invites/{inviteId}', { params: { path: { inviteId: invite.id } } });
    await sync.lists.refreshTopics(invite.projectId, ['invites']);
  });
  return (
    <ListRow
      leading={
        <IconTile
          icon={invite.email ? 'mail-outline' : 'link'}
          tone="neutral"
          size={40}
          shape="circle"
        />
      }
      title={title}
      subtitle={joinDetails(
        ROLE_PILLS[invite.role].label,

        formatExpiry(invite.expiresAt),
      )}
      control={
        <View className="pl-2 pr-3.5">
          {revocation.isPending ? (
            <Spinner />
          ) : (
            <TextButton
              label="Revoke"
              accessibilityLabel={`Revoke ${title}`}
              variant="label"
              color="error"
              onPress={revocation.run}
            />
          )}
        </View>
      }
    />
  );
}
