import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import { getAppSettings } from '@/services/appSettings';
import { createServices } from '@/services/createServices';

import type { ChalklineDev, PushControls } from './browser/ChalklineDev';
import { createBrowserServices } from './browser/createBrowserServices';
import { emulatePhone } from './browser/emulatePhone';
import { FakePushGateway } from './fakes/FakePushGateway';

const API_PORT = 8000;

function getBundleHostname(): string {
  return Platform.OS === 'web'
    ? window.location.hostname
    : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
}

const apiUrl = getAppSettings().apiUrl ?? `http://${getBundleHostname()}:${API_PORT}`;
const pushGateway = new FakePushGateway();
const phoneServices = { ...createServices(apiUrl), pushGateway };
const pushControls: PushControls = {
  emitPush: (notification) => pushGateway.emitNotification(notification),
  getRegisteredDeviceToken: () => pushGateway.deviceToken,
};

if (Platform.OS === 'web') {
  emulatePhone();
  void createBrowserServices(phoneServices).then(({ services, controls }) => {
    const chalklineDev: ChalklineDev = { ...pushControls, ...controls };
    Object.assign(globalThis, { chalklineDev });
    registerApp(services);
  });
} else {
  Object.assign(globalThis, { chalklineDev: pushControls });
  registerApp(phoneServices);
}
