import { screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';

import { PROJECT_ID, PROJECT_NAME } from '@dev/testing/builders';
import { getButton, getHeading, pressButton, runAndRender } from '@dev/testing/interactions';
import { openChat, TestApp } from '@dev/testing/TestApp';
import { advanceTime, SECOND_MS } from '@dev/testing/time';

jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: jest.fn() }));

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

test('shows the cached list and chat with no request answered', async () => {
  app.project.appendMessage({ body: 'Tile arrives Tuesday' });
  await app.storeSession();
  app.network.stallRequests('*');

  await app.launch();
  await openChat();

  expect(screen.getByText('Tile arrives Tuesday')).toBeOnTheScreen();
  expect(screen.getByText('Marco Diaz')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Loading')).toBeNull();
});

test('says why the server signed the user out', async () => {
  await app.storeSession();
  app.server.refreshTokens.clear();

  await app.launch();

  expect(screen.getByText(/^You were signed out/)).toBeOnTheScreen();
});

describe('the error boundary', () => {
  let reportError: jest.SpyInstance;

  beforeEach(() => {
    reportError = app.device.captureCrashReports();
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
  });

  afterEach(() => jest.mocked(console.error).mockRestore());

  test('reports an error and restarts the app', async () => {
    const error = new Error('native module failed');
    app.services.notifications.onOpen.mockImplementationOnce(() => {
      throw error;
    });
    await app.launchAs();

    await pressButton('Restart Chalkline');

    expect(reportError).toHaveBeenCalledWith(error);
    expect(getButton(PROJECT_NAME)).toBeOnTheScreen();
  });

  test('stops a session that finishes restoring after the launch has failed', async () => {
    await app.storeSession();
    jest.mocked(loadAsync).mockRejectedValueOnce(new Error('font failed to load'));
    jest
      .spyOn(app.services.fileStore, 'listFiles')
      .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, SECOND_MS, [])));

    await app.launch();
    await runAndRender(() => advanceTime(SECOND_MS));

    expect(getHeading('Chalkline hit a snag')).toBeOnTheScreen();
    expect(app.network.socket.isClosed).toBe(true);
  });

  test('recovers from a cached value that cannot be rendered, and keeps the draft', async () => {
    const { id } = app.project.appendMessage({ sentAt: 'not a date' });
    await app.device.signIn();
    app.device.session.stores.drafts.setEntry(PROJECT_ID, { text: 'Almost done' });
    app.device.closeApp();
    await app.launch();
    app.project.updateMessage(id, { sentAt: new Date().toISOString() });

    await pressButton('Reload projects');

    expect(getButton('Draft: Almost done')).toBeOnTheScreen();
  });
});
