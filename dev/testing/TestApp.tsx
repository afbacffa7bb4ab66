import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { User } from '@/api/types';
import { App } from '@/App';
import type {
  InAppBrowserProps,
  MediaPicker,
  Notifications,
  Sharing,
  SystemLinks,
} from '@/services/types';
import { toastStore } from '@/store/toastStore';
import type { FakePlatformSignIn } from '@dev/fakes/FakePlatformSignIn';

import { OWNER, PROJECT_NAME } from './builders';
import { buildPickedPhoto } from './documentBuilders';
import { fillFields, pressButton, runAndRender } from './interactions';
import { TestDevice } from './TestDevice';

/** The services that show system UI. By default the user cancels or denies each prompt. */
function createUiServices() {
  const cancelPick = async () => ({ status: 'canceled' }) as const;
  return {
    mediaPicker: jest.mocked<MediaPicker>({
      takePhoto: jest.fn(cancelPick),
      pickPhotos: jest.fn(cancelPick),
      pickFile: jest.fn(cancelPick),
    }),
    sharing: jest.mocked<Sharing>({
      copyText: jest.fn(),
      shareText: jest.fn(),
      shareFile: jest.fn(),
    }),
    systemLinks: jest.mocked<SystemLinks>({
      openUrl: jest.fn(),
      openAppSettings: jest.fn(),
      onIncomingUrl: jest.fn(),
    }),
    notifications: jest.mocked<Notifications>({
      requestDeviceToken: jest.fn(async () => null),
      onOpen: jest.fn(),
    }),
    InAppBrowser: jest.fn(({ url }: InAppBrowserProps) => <View aria-label={url} />),
    platformSignIn: undefined as FakePlatformSignIn | undefined,
  };
}

/** The whole app, rendered on a `TestDevice`. */
export class TestApp {
  readonly device = new TestDevice();
  readonly server = this.device.server;
  readonly network = this.device.network;
  readonly project = this.device.project;
  readonly services = { ...this.device.services, ...createUiServices() };

  /** Makes the camera return a photo. */
  stubCamera(): void {
    const files = [buildPickedPhoto()];
    this.services.mediaPicker.takePhoto.mockResolvedValue({ status: 'picked', files });
  }

  /** Leaves the device as an earlier launch would: signed in, with everything cached. */
  async storeSession(user: User = OWNER): Promise<void> {
    await this.device.signIn(user);
    this.device.closeApp();
  }

  async launch(): Promise<void> {
    toastStore.setState(toastStore.getInitialState());
    render(<App services={this.services} />);
    await runAndRender();
  }

  async restart(): Promise<void> {
    screen.unmount();
    await this.launch();
  }

  async launchAs(user: User = OWNER): Promise<void> {
    await this.storeSession(user);
    await this.launch();
  }

  async launchOffline(user: User = OWNER): Promise<void> {
    await this.storeSession(user);
    this.network.goOffline();
    await this.launch();
  }

  async launchIntoChat(user: User = OWNER): Promise<void> {
    await this.launchAs(user);
    await openChat();
  }
}

/** Signs in from Welcome. */
export async function signIn(email = OWNER.email): Promise<void> {
  await pressButton('Sign in');
  await fillFields({ 'E-mail': email, Password: 'oak plank 42' });
  await pressButton('Sign in');
}

export function openChat(projectName = PROJECT_NAME): Promise<void> {
  return pressButton(projectName);
}

export function openProjectDetails(): Promise<void> {
  return pressButton(`${PROJECT_NAME}, project details`);
}

export async function sendText(text: string): Promise<void> {
  await fillFields({ Message: text });
  await pressButton('Send');
}
