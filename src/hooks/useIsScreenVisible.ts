import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** False while the app is in the background or another screen covers this one. */
export function useIsScreenVisible(): boolean {
  const { foreground } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(foreground.subscribe, foreground.getValue);
  return isFocused && isForeground;
}
