import { screen } from '@testing-library/react-native';

import { OWNER } from '@dev/testing/builders';
import { getButton, pressButton, runAndRender } from '@dev/testing/interactions';
import { openChat, sendText, TestApp } from '@dev/testing/TestApp';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

test('one tap sends every failed message again, in order', async () => {
  await app.launchIntoChat();
  const endFault = app.network.failRequests('POST /projects/{projectId}/messages', { status: 400 });
  await sendText('1');
  await sendText('2');
  endFault();

  await pressButton(/2 messages not sent/);

  expect(app.project.messages.map(({ body }) => body)).toEqual(['1', '2']);
});

test('canceling an upload asks before it discards the photo', async () => {
  app.stubCamera();
  await app.launchOffline();
  await openChat();
  await pressButton('Take photo');
  await pressButton('Send');

  await pressButton('Cancel upload');

  expect(getButton('Discard')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('losing access to a project that is not open reports its unsent messages', async () => {
  await app.launchOffline();
  await openChat();
  await sendText('Done for today');
  await pressButton('Back');
  app.project.removeMember(OWNER.id);

  await runAndRender(() => app.network.goOnline());

  expect(screen.getByText(/^1 message couldn't be sent/)).toBeOnTheScreen();
});
