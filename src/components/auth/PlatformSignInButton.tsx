import type { ReactNode } from 'react';

import { readData } from '@/api/client';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useSessionManager } from '@/hooks/useSessionManager';

const PROVIDER_BUTTONS = {
  apple: { label: 'Continue with Apple', icon: 'logo-apple' },
  google: { label: 'Continue with Google', icon: 'logo-google' },
} as const;

/** Renders nothing unless this platform's sign-in is configured. */
export function PlatformSignInButton(): ReactNode {
  const { platformSignIn } = useServices();
  const sessionManager = useSessionManager();
  const signIn = useAction(async () => {
    const credential = await platformSignIn?.requestCredential();
    if (!platformSignIn || !credential) return;
    const body = { provider: platformSignIn.provider, ...credential };
    const request = sessionManager.publicApi.POST('/api/v1/auth/platform-sign-in', { body });
    await sessionManager.signIn(await readData(request));
  });

  if (!platformSignIn) return null;
  return (
    <Button
      {...PROVIDER_BUTTONS[platformSignIn.provider]}
      variant="secondary"
      isBusy={signIn.isPending}
      onPress={signIn.run}
    />
  );
}
