import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { createStore, useStore } from 'zustand';

import { DoubleTapGuard } from './DoubleTapGuard';
import { Toast } from './Toast';

const overlayCountStore = createStore(() => 0);

/** Draws a dialog or sheet in the `OverlayHost`, where it sees only the contexts above the host. */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    overlayCountStore.setState((count) => count + 1);
    return () => overlayCountStore.setState((count) => count - 1);
  }, []);
  return (
    <Portal>
      {children}
      <DoubleTapGuard />
    </Portal>
  );
}

/** Draws overlays and toasts above `children`, which screen readers skip while an overlay is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useStore(overlayCountStore, (count) => count > 0);
  return (
    <>
      <Portal.Host>
        <View aria-hidden={isCovered} collapsable={false} className="flex-1">
          {children}
        </View>
      </Portal.Host>
      <Toast />
    </>
  );
}
