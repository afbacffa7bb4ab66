import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { hideToast, toastStore } from '@/store/toastStore';

const TOAST_DURATION_MS = 4_000;
// Clears the tab bar, the composer and a footer button.
const TOAST_BOTTOM_OFFSET = 80;

export function Toast(): ReactNode {
  const { id, text, isVisible } = useStore(toastStore);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  useAnnouncement(isVisible ? text : null);
  return (
    <View className="pointer-events-none absolute inset-0">
      <Snackbar
        key={id}
        visible={isVisible}
        duration={TOAST_DURATION_MS}
        onDismiss={hideToast}
        wrapperStyle={{ bottom: keyboardHeight + TOAST_BOTTOM_OFFSET }}
        style={{ borderRadius: 14, marginHorizontal: 16 }}
      >
        {text}
      </Snackbar>
    </View>
  );
}
