import Constants from 'expo-constants';

import { createServices } from './createServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-webview', () => ({}));

test('reads apiUrl from the app config', () => {
  Constants.expoConfig!.extra = { apiUrl: 'https://chalkline.test' };

  expect(createServices().apiUrl).toBe('https://chalkline.test');
});

test('names the variable when apiUrl is missing', () => {
  Constants.expoConfig!.extra = {};

  expect(() => createServices()).toThrow('EXPO_PUBLIC_API_URL');
});

test('removes a trailing slash from apiUrl', () => {
  expect(createServices('https://chalkline.test/').apiUrl).toBe('https://chalkline.test');
});

test('has no push gateway', () => {
  expect(createServices('https://chalkline.test').pushGateway).toBeUndefined();
});
