import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { isRefusal } from '@/api/errors';
import { describeError } from '@/api/errorText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Spinner } from '@/components/ui/Spinner';
import { useAcceptInvite } from '@/hooks/useAcceptInvite';
import { useAuthState, useSessionManager } from '@/hooks/useSessionManager';
import type { ScreenProps } from '@/navigation/routes';

/** Accepts the pending invite: a link that opened the app, or a code entered while signed out. */
export function AcceptInviteScreen({ navigation }: ScreenProps<'AcceptInvite'>): ReactNode {
  const sessionManager = useSessionManager();
  const { pendingInvite } = useAuthState();
  const { mutate: acceptInvite, error, variables } = useMutation({ mutationFn: useAcceptInvite() });

  useEffect(() => {
    if (pendingInvite) acceptInvite(pendingInvite);
  }, [acceptInvite, pendingInvite]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => sessionManager.setPendingInvite(null)),
    [navigation, sessionManager],
  );

  return (
    <Screen>
      <ScreenHeader dismissal="close" />
      {error ? (
        <EmptyState
          icon="mail-unread"
          tone="error"
          title="Couldn't join the project"
          message={describeError(error)}
        >
          {isRefusal(error) ? (
            <Button label="Enter a code" onPress={() => navigation.replace('JoinProject')} />
          ) : (
            <Button label="Retry" icon="refresh" onPress={() => acceptInvite(variables)} />
          )}
        </EmptyState>
      ) : (
        <EmptyState
          icon="mail-open"
          title="Joining the project"
          message="This takes only a moment."
        >
          <Spinner />
        </EmptyState>
      )}
    </Screen>
  );
}
