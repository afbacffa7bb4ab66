import { readData } from '@/api/client';
import type { InviteCredential } from '@/session/DeviceStorage';

import { useAppNavigation } from './useAppNavigation';
import { useSession } from './useSession';

/** Returns a function that joins the invite's project and replaces this screen with its chat. */
export function useAcceptInvite(): (credential: InviteCredential) => Promise<void> {
  const navigation = useAppNavigation();
  const { api, sync } = useSession();
  return async (credential) => {
    const project = await readData(api.POST('/api/v1/invites/accept', { body: credential }));
    sync.projects.saveProject(project);
    if (navigation.isFocused()) navigation.popTo('Chat', { projectId: project.id });
  };
}
