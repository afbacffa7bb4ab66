import {
  CommonActions,
  type NavigationHelpers,
  type NavigationState,
} from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect } from 'react';

import { NotificationBanner } from '@/components/account/NotificationBanner';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { useSession } from '@/hooks/useSession';
import { useAuthState, useSessionManager } from '@/hooks/useSessionManager';
import { formatCount } from '@/lib/text';
import { showToast } from '@/store/toastStore';

import { getRouteProjectId } from './getRouteProjectId';
import type { RootStackParams } from './routes';

interface SessionOverlayProps extends Pick<NavigationState, 'routes'> {
  /** The stack's own helpers, which unlike the container's work in the first effects. */
  navigation: NavigationHelpers<RootStackParams>;
}

/** Navigates in response to events from outside the screens, and shows the notification banner. */
export function SessionOverlay({ navigation, routes }: SessionOverlayProps): ReactNode {
  const sessionManager = useSessionManager();
  const { stores, sync } = useSession();
  const { pendingInvite, requestedProjectId } = useAuthState();
  usePushRegistration();

  const openChat = useCallback(
    async (projectId: string) => {
      if (!stores.projects.getEntry(projectId)) await sync.fullSync.runSync();
      if (stores.projects.getEntry(projectId)) {
        navigation.navigate('Chat', { projectId }, { pop: true });
      } else {
        showToast("This project isn't available.");
      }
    },
    [navigation, stores, sync],
  );

  useEffect(() => {
    if (!requestedProjectId) return;
    sessionManager.setRequestedProjectId(null);
    void openChat(requestedProjectId);
  }, [openChat, requestedProjectId, sessionManager]);

  useEffect(() => {
    if (pendingInvite) navigation.navigate('AcceptInvite');
  }, [navigation, pendingInvite]);

  useEffect(
    () =>
      sync.projectErased.subscribe(({ projectId, unsentCount }) => {
        const otherRoutes = routes.filter((route) => getRouteProjectId(route) !== projectId);
        if (otherRoutes.length < routes.length) {
          navigation.dispatch((state) =>
            CommonActions.reset({ ...state, routes: otherRoutes, index: otherRoutes.length - 1 }),
          );
          showToast('This project was deleted, or you were removed from it.');
        }
        if (unsentCount > 0) {
          showToast(
            `${formatCount(unsentCount, 'message')} couldn't be sent: you're no longer in that project.`,
          );
        }
      }),
    [navigation, routes, sync],
  );

  return (
    <NotificationBanner openProjectId={getRouteProjectId(routes.at(-1))} onOpenChat={openChat} />
  );
}
