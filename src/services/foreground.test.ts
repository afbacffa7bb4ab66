import { AppState } from 'react-native';

import { foreground } from './foreground';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('maps the app state %s to %s', (state, expectedValue) => {
  AppState.currentState = state;

  expect(foreground.getValue()).toBe(expectedValue);
});

test('notifies once per transition', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  foreground.subscribe(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  emitState('inactive');
  emitState('background');
  emitState('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
