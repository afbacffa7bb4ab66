import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const WIFI = { type: 'wifi', isConnected: true };
const CELLULAR = { type: 'cellular', isConnected: true };
const OFFLINE = { type: 'none', isConnected: false };

function createTestConnectivity() {
  const foreground = { getValue: () => true, subscribe: jest.fn() };
  const connectivity = createConnectivity(foreground);
  const listener = jest.fn();
  const unsubscribe = connectivity.subscribe(listener);
  return { connectivity, foreground, listener, unsubscribe };
}

function emitStates(...states: object[]) {
  const [handleState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  states.forEach((state) => handleState(state as NetInfoState));
}

test('turns the reachability probe off', () => {
  createTestConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test('is connected until the first state arrives', () => {
  expect(createTestConnectivity().connectivity.getValue()).toBe(true);
});

test('is disconnected without a network', () => {
  const { connectivity } = createTestConnectivity();

  emitStates(OFFLINE);

  expect(connectivity.getValue()).toBe(false);
});

test('notifies when the connection is lost and restored', () => {
  const { listener } = createTestConnectivity();

  emitStates(WIFI, OFFLINE, WIFI);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('notifies when one network replaces another', () => {
  const { listener } = createTestConnectivity();

  emitStates(WIFI, CELLULAR);

  expect(listener.mock.calls).toEqual([[true]]);
});

test('ignores a change of signal strength', () => {
  const { listener } = createTestConnectivity();

  emitStates(WIFI, { ...WIFI, details: { strength: 20 } });

  expect(listener).not.toHaveBeenCalled();
});

test('stops notifying after unsubscribe', () => {
  const { listener, unsubscribe } = createTestConnectivity();

  unsubscribe();
  emitStates(OFFLINE);

  expect(listener).not.toHaveBeenCalled();
});

test('refreshes the state on a return to the foreground', () => {
  const { foreground } = createTestConnectivity();
  const [emitForeground] = foreground.subscribe.mock.lastCall;

  emitForeground(false);
  emitForeground(true);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
