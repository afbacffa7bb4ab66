import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { Emitter } from '@/lib/Emitter';

import type { BooleanSource } from './types';

export function createConnectivity(foreground: BooleanSource): BooleanSource {
  const networkChanged = new Emitter<boolean>();
  let currentState: NetInfoState | undefined;

  // The default reachability probe on iOS polls a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    const previousState = currentState;
    currentState = state;
    if (hasNetworkChanged(previousState, state)) networkChanged.emit(isConnected(state));
  });
  // iOS does not deliver the network changes that happen while the app is suspended.
  foreground.subscribe((isForeground) => {
    if (isForeground) void NetInfo.refresh();
  });

  return {
    getValue: () => isConnected(currentState),
    subscribe: (listener) => networkChanged.subscribe(listener),
  };
}

/** An unknown state counts as connected, so that it never blocks a request. */
function isConnected(state: NetInfoState | undefined): boolean {
  return state?.isConnected ?? true;
}

/** NetInfo also reports changes of signal strength, which must not restart the sync. */
function hasNetworkChanged(previousState: NetInfoState | undefined, state: NetInfoState): boolean {
  if (previousState?.isConnected && state.isConnected) return previousState.type !== state.type;
  return isConnected(previousState) !== isConnected(state);
}
