import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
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
      </ScreenFooter>
    </Screen>
  );
}
