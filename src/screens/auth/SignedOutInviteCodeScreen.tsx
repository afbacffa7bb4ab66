import type { ReactNode } from 'react';

import { InviteCodeForm } from '@/components/invites/InviteCodeForm';
import { useSessionManager } from '@/hooks/useSessionManager';
import type { ScreenProps } from '@/navigation/routes';

export function SignedOutInviteCodeScreen({
  navigation,
}: ScreenProps<'SignedOutInviteCode'>): ReactNode {
  const sessionManager = useSessionManager();
  return (
    <InviteCodeForm
      submitLabel="Continue"
      onSubmit={async (credential) => {
        await sessionManager.setPendingInvite(credential);
        navigation.replace('SignUp');
      }}
    />
  );
}
