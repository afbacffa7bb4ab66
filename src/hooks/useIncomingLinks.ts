import { useEffect } from 'react';

import { useServices } from './useServices';
import { useSessionManager } from './useSessionManager';

// These match the app's own scheme, web addresses and Expo Go's `exp://…/--/` form alike.
const INVITE_LINK_PATTERN = /\/invite\/([\w-]+)/;
const PROJECT_LINK_PATTERN = /\/projects\/([\w-]+)/;

/** Records the invite or project of each link or system notification that opens the app. */
export function useIncomingLinks(): void {
  const { systemLinks, notifications } = useServices();
  const sessionManager = useSessionManager();

  useEffect(
    () =>
      systemLinks.onIncomingUrl((url) => {
        const token = url.match(INVITE_LINK_PATTERN)?.[1];
        const projectId = url.match(PROJECT_LINK_PATTERN)?.[1];
        if (token) void sessionManager.setPendingInvite({ token });
        if (projectId) sessionManager.setRequestedProjectId(projectId);
      }),
    [systemLinks, sessionManager],
  );

  useEffect(
    () => notifications.onOpen((projectId) => sessionManager.setRequestedProjectId(projectId)),
    [notifications, sessionManager],
  );
}
