import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/hooks/useSession';

/** Explains, while offline, why the buttons for `action` are disabled. */
export function OfflineHint({ action }: { action: string }): ReactNode {
  return (
    useIsOffline() && (
      <Text variant="caption" color="textSecondary" className="text-center">
        {`You need a connection to ${action}.`}
      </Text>
    )
  );
}
