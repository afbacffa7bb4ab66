import { AppState } from 'react-native';

import type { BooleanSource } from './types';

export const foreground: BooleanSource = {
  getValue: () => AppState.currentState === 'active',

  subscribe(listener) {
    let wasActive = foreground.getValue();
    const subscription = AppState.addEventListener('change', (state) => {
      const isActive = state === 'active';
      // iOS reports 'inactive' and then 'background' for one transition.
      if (isActive !== wasActive) {
        wasActive = isActive;
        listener(isActive);
      }
    });
    return () => subscription.remove();
  },
};
