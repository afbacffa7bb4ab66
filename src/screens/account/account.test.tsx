import { screen } from '@testing-library/react-native';

import {
  buildPushNotification,
  CLIENT,
  OWNER,
  PROJECT_ID,
  PROJECT_NAME,
} from '@dev/testing/builders';
import {
  fillFields,
  getButton,
  getFieldError,
  getHeading,
  pressButton,
  pressElement,
  queryButton,
  runAndRender,
} from '@dev/testing/interactions';
import { openChat, signIn, TestApp } from '@dev/testing/TestApp';

let app: TestApp;

async function launchIntoAccount() {
  await app.launchAs();
  await pressButton('Account');
}

beforeEach(() => {
  app = new TestApp();
});

describe('Edit profile', () => {
  beforeEach(async () => {
    await launchIntoAccount();
    await pressButton('Edit profile');
  });

  test('requires a name', async () => {
    await fillFields({ 'Your name': ' ' });
    await pressButton('Save');

    expect(getFieldError('Your name')).toHaveTextContent('Enter your name.');
  });

  test('shows the saved name', async () => {
    await fillFields({ 'Your name': 'Alex Moreno' });
    await pressButton('Save');
    expect(screen.getByText('Alex Moreno')).toBeOnTheScreen();
  });

  test('reports a photo that cannot be uploaded and keeps no copy', async () => {
    app.stubCamera();
    app.network.failRequests('PUT /me/avatar', { status: 400, code: 'photo_invalid' });

    await pressButton('Add photo');
    await pressButton('Camera');

    expect(screen.getByText("This photo can't be read.")).toBeOnTheScreen();
    expect(app.device.getFilePaths()).toEqual([]);
  });
});

describe('Sign out', () => {
  beforeEach(async () => {
    app.stubCamera();
    await app.launchOffline();
    await openChat();
    await pressButton('Take photo');
    await pressButton('Send');
    await fillFields({ Message: 'Almost done' });
    await pressButton('Back');
    await pressButton('Account');

    await pressButton('Sign out');
  });

  test('warns about an unsent photo', () => {
    expect(screen.getByText('1 unsent photo will be lost.')).toBeOnTheScreen();
  });

  test('leaves no outbox item or draft for the next user', async () => {
    await pressButton('Sign out anyway');
    app.network.goOnline();
    await signIn(CLIENT.email);
    await openChat();
    expect(getHeading('No messages yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });
});

describe('Delete account', () => {
  test('says what happens to each owned project, then erases the device', async () => {
    app.server.setRoute('GET /me/deletion-preview', () => ({
      ownedProjects: [
        { id: PROJECT_ID, name: PROJECT_NAME, newOwnerName: 'Marco Diaz' },
        { id: 'bathroom', name: 'Oak Street Bath', newOwnerName: null },
      ],
    }));
    app.server.setRoute('DELETE /me', () => app.server.refreshTokens.clear());
    await launchIntoAccount();

    await pressButton('Delete account');
    expect(screen.getByText('Moves to Marco Diaz')).toBeOnTheScreen();
    expect(screen.getByText('Will be deleted')).toBeOnTheScreen();

    await pressButton('Delete my account');
    await pressButton('Delete permanently');
    expect(screen.getByText('Your account was deleted.')).toBeOnTheScreen();
    expect(app.device.dumpStorage()).toBe('');
  });

  test('is not offered until its consequences are known', async () => {
    app.network.failRequests('GET /me/deletion-preview', { status: 503 });
    await launchIntoAccount();

    await pressButton('Delete account');

    expect(['Retry', 'Delete my account'].filter(queryButton)).toEqual(['Retry']);
  });
});

describe('push registration', () => {
  const deviceToken = { token: 'device-token', platform: 'ios' } as const;

  beforeEach(() => app.services.notifications.requestDeviceToken.mockResolvedValue(deviceToken));

  test('waits for the first project', async () => {
    app.project.removeMember(OWNER.id);
    await app.launchAs();
    expect(app.services.notifications.requestDeviceToken).not.toHaveBeenCalled();

    await runAndRender(() => app.device.addProject().updateFields({}));
    expect(app.network.getRequestBodies('PUT /me/device-token')).toEqual([deviceToken]);
    expect(app.services.pushGateway.deviceToken).toEqual(deviceToken);
  });

  test('ignores a failure and is repeated at the next launch', async () => {
    const endFault = app.network.failRequests('PUT /me/device-token', { status: 500 });
    await app.launchAs();
    expect(app.services.pushGateway.deviceToken).toBeNull();

    endFault();
    await app.restart();
    expect(app.services.pushGateway.deviceToken).toEqual(deviceToken);
  });
});

describe('the banner', () => {
  beforeEach(launchIntoAccount);

  test('of a push opens its chat', async () => {
    await runAndRender(() =>
      app.services.pushGateway.emitNotification(buildPushNotification({ body: 'Tile is here' })),
    );

    await pressButton('Tile is here');

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });

  test('shows for a live message unless its chat is open', async () => {
    await runAndRender(() => app.project.appendMessage());
    await pressButton('Marco: Message 1');

    await runAndRender(() => app.project.appendMessage());

    expect(screen.queryByLabelText('New message')).toBeNull();
  });

  test('stays hidden after its toggle is turned off', async () => {
    await pressElement('switch', 'Messages');

    await runAndRender(() => app.project.appendMessage());

    expect(app.network.getRequestBodies('PATCH /me')).toEqual([{ notifyMessages: false }]);
    expect(screen.queryByLabelText('New message')).toBeNull();
  });
});

test('a toggle that cannot be saved moves back and says why', async () => {
  await app.launchOffline();
  await pressButton('Account');

  await pressElement('switch', 'Plan updates');

  expect(screen.getByRole('switch', { name: 'Plan updates' })).toBeChecked();
  expect(screen.getByText(/^Can't reach Chalkline/)).toBeOnTheScreen();
});

describe('a notification that launches the app', () => {
  async function launchByNotification(projectId: string) {
    app.services.notifications.onOpen.mockImplementationOnce((listener) => {
      listener(projectId);
      return () => {};
    });
    await app.launch();
  }

  beforeEach(() => app.storeSession());

  test('opens a cached chat offline, above the list', async () => {
    app.network.goOffline();

    await launchByNotification(PROJECT_ID);
    expect(screen.getByLabelText('Message')).toBeOnTheScreen();

    await pressButton('Back');
    expect(getButton(PROJECT_NAME)).toBeOnTheScreen();
  });

  test('opens the chat of a project that is not cached yet', async () => {
    await launchByNotification(app.device.addProject({ name: 'Oak Street Bath' }).id);

    expect(getButton('Oak Street Bath, project details')).toBeOnTheScreen();
  });

  test('says when its project is gone', async () => {
    await launchByNotification('deleted-project');

    expect(screen.getByText("This project isn't available.")).toBeOnTheScreen();
  });
});
