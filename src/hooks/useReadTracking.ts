import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';

import { useProjectId } from './useProject';
import { useSession } from './useSession';

/** Marks messages up to `visibleSequence` as read, but only while the user can see this screen. */
export function useReadTracking(visibleSequence: number | undefined): void {
  const projectId = useProjectId();
  const { services, sync } = useSession();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    services.foreground.subscribe,
    services.foreground.getValue,
  );

  useEffect(() => {
    if (isFocused && isForeground && visibleSequence !== undefined) {
      sync.readMarkers.markRead(projectId, visibleSequence);
    }
  }, [isFocused, isForeground, visibleSequence, projectId, sync]);
}
