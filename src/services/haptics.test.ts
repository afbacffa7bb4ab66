import { impactAsync, notificationAsync } from 'expo-haptics';

import { playHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

test.each([
  ['send', 'light'],
  ['longPress', 'medium'],
] as const)('%s plays a %s impact', (name, expectedStyle) => {
  playHaptic(name);

  expect(impactAsync).toHaveBeenCalledWith(expectedStyle);
});

test('approve plays the success notification', () => {
  playHaptic('approve');

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
