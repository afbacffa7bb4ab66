import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { SessionManager } from '@/session/SessionManager';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const services = useServices();
  // A cached value that fails to render would otherwise fail again at every launch.
  const reload = useAction(async () => {
    await new SessionManager(services).eraseCachedValues();
    resetErrorBoundary();
  });
  return (
    <Screen>
      <EmptyState
        icon="construct"
        tone="warning"
        title="Chalkline hit a snag"
        message="Your messages and drafts are safe, including any that are still waiting to send."
      />
      <ScreenFooter>
        <Button label="Restart Chalkline" onPress={resetErrorBoundary} />
        <Button
          label="Reload projects"
          variant="secondary"
          isBusy={reload.isPending}
          onPress={reload.run}
        />
      </ScreenFooter>
    </Screen>
  );
}
