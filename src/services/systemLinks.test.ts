import * as Linking from 'expo-linking';

import { createSystemLinks } from './systemLinks';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getLinkingURL: () => 'chalkline://invite/launch',
  openSettings: jest.fn(),
  openURL: jest.fn(),
}));

test('delivers the launch URL and each later one', () => {
  const listener = jest.fn();
  createSystemLinks().onIncomingUrl(listener);
  const [, emitUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;

  emitUrl({ url: 'chalkline://invite/later' });

  expect(listener.mock.calls).toEqual([
    ['chalkline://invite/launch'],
    ['chalkline://invite/later'],
  ]);
});

test('delivers the launch URL only to the first subscriber', () => {
  const systemLinks = createSystemLinks();
  const secondListener = jest.fn();

  systemLinks.onIncomingUrl(jest.fn());
  systemLinks.onIncomingUrl(secondListener);

  expect(secondListener).not.toHaveBeenCalled();
});

test('opens a URL outside the app', async () => {
  await createSystemLinks().openUrl('tel:5550100');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:5550100');
});

test('opens the app settings', async () => {
  await createSystemLinks().openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
