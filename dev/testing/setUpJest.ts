import { setMaxListeners } from 'node:events';
import { format } from 'node:util';

import 'react-native-gesture-handler/jestSetup';

// These libraries need native code. Each is replaced by the mock that it ships.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const { ROW_LAYOUT, SCREEN_LAYOUT } = jest.requireActual('./layout');
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => SCREEN_LAYOUT,
    measureFirstChildLayout: () => SCREEN_LAYOUT,
    measureItemLayout: () => ROW_LAYOUT,
  };
});

// Each request in flight listens to the session's signal, and Node alone warns above ten listeners.
setMaxListeners(0);

const loggedProblems: string[] = [];

for (const level of ['warn', 'error'] as const) {
  console[level] = (...args) => loggedProblems.push(format(...args));
}

afterEach(() => {
  const problems = loggedProblems.splice(0);
  if (problems.length > 0) {
    throw new Error(`test logged a warning or error:\n${problems.join('\n')}`);
  }
});
