import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { buildDeletionPreviewQuery } from '@/api/queries';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconTile } from '@/components/ui/IconTile';
import { InitialsTile } from '@/components/ui/InitialsTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useSession } from '@/hooks/useSession';
import { useSessionManager } from '@/hooks/useSessionManager';
import { showToast } from '@/store/toastStore';

const CONSEQUENCES = [
  {
    icon: 'person-remove',
    tone: 'error',
    title: 'Your profile is erased',
    subtitle: 'You leave every project, and your measurement account is disconnected.',
  },
  {
    icon: 'chatbubbles',
    tone: 'neutral',
    title: 'Your messages stay',
    subtitle: 'Others see them as from “Former member”.',
  },
  {
    icon: 'receipt',
    tone: 'neutral',
    title: 'Decisions keep your name',
    subtitle: 'Change orders that you answered remain on record.',
  },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { api } = useSession();
  const sessionManager = useSessionManager();
  const previewQuery = useQuery(buildDeletionPreviewQuery(api));
  const ownedProjects = previewQuery.data?.ownedProjects;
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAccount(): Promise<void> {
    await api.DELETE('/api/v1/me');
    await sessionManager.signOut();
    showToast('Your account was deleted.');
  }

  return (
    <Screen>
      <ScreenHeader title="Delete account" />
      {ownedProjects ? (
        <>
          <ScrollContent>
            <RowGroup title="What happens">
              {CONSEQUENCES.map(({ icon, tone, ...texts }) => (
                <ListRow
                  key={icon}
                  leading={<IconTile icon={icon} tone={tone} size={40} />}
                  {...texts}
                />
              ))}
            </RowGroup>
            {ownedProjects.length > 0 && (
              <RowGroup title="Projects you own">
                {ownedProjects.map(({ id, name, newOwnerName }) => (
                  <ListRow
                    key={id}
                    leading={<InitialsTile id={id} name={name} size={40} shape="square" />}
                    title={name}
                    subtitle={newOwnerName ? `Moves to ${newOwnerName}` : 'Nobody else is in it'}
                    trailing={!newOwnerName && <Pill label="Will be deleted" tone="error" />}
                  />
                ))}
              </RowGroup>
            )}
          </ScrollContent>
          <ScreenFooter isRaised>
            <Button
              label="Delete my account"
              variant="destructive"
              onPress={() => setIsConfirming(true)}
            />
          </ScreenFooter>
        </>
      ) : (
        <QueryFallback query={previewQuery} errorTitle="Can't check your projects" />
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Delete your account?"
          message="This can't be undone."
          confirmLabel="Delete permanently"
          isDestructive
          onConfirm={deleteAccount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
