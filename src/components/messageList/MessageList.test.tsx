import { screen } from '@testing-library/react-native';

import * as links from '@/lib/links';
import { OWNER } from '@dev/testing/builders';
import { fillFields, pressButton, runAndRender, scrollToRow } from '@dev/testing/interactions';
import { openProjectDetails, TestApp } from '@dev/testing/TestApp';
import { advanceTime, MINUTE_MS } from '@dev/testing/time';

let app: TestApp;

async function launchWithReadMessages(messageCount: number) {
  app.project.appendMessages(messageCount);
  app.project.setReadMarker(OWNER.id, messageCount);
  await app.launchIntoChat();
}

function getUnreadCount() {
  return app.project.serializeFor(OWNER.id).unreadCount;
}

beforeEach(() => {
  app = new TestApp();
});

describe('reading', () => {
  test('starts at the first unread message, and marks only what is on screen', async () => {
    app.project.appendMessages(45);
    app.project.setReadMarker(OWNER.id, 5);

    await app.launchIntoChat();
    await runAndRender();

    expect(screen.getByText('40 new messages')).toBeOnTheScreen();
    expect(getUnreadCount()).toBeGreaterThan(20);
    expect(getUnreadCount()).toBeLessThan(40);
  });

  test('starts at the first of many messages that arrived in the background', async () => {
    await launchWithReadMessages(1);
    await runAndRender(() => app.services.foreground.setValue(false));
    await runAndRender(() => app.project.appendMessages(25));

    await runAndRender(() => app.services.foreground.setValue(true));
    await runAndRender();

    expect(screen.getByText('25 new messages')).toBeOnTheScreen();
    expect(getUnreadCount()).toBeGreaterThan(10);
  });

  test.each([
    {
      cause: 'the app is in the background',
      hideChat: () => runAndRender(() => app.services.foreground.setValue(false)),
      showChat: () => runAndRender(() => app.services.foreground.setValue(true)),
    },
    {
      cause: 'Project details covers the chat',
      hideChat: openProjectDetails,
      showChat: () => pressButton('Back'),
    },
  ])('waits while $cause', async ({ hideChat, showChat }) => {
    await launchWithReadMessages(1);
    await hideChat();

    await runAndRender(() => app.project.appendMessage());
    expect(getUnreadCount()).toBe(1);

    await showChat();
    expect(getUnreadCount()).toBe(0);
  });
});

test('offers Retry when an older page cannot load', async () => {
  await launchWithReadMessages(60);
  const endFault = app.network.failRequests('GET /projects/{projectId}/messages', { status: 500 });
  await scrollToRow('Messages', 0);
  endFault();

  await pressButton('Retry');
  await scrollToRow('Messages', 0);

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

test('in a chat of 10,000 messages, only an incoming message renders rows, and at most two', async () => {
  await launchWithReadMessages(1);
  await runAndRender(() => app.project.appendMessages(9_999));
  await scrollToRow('Messages', 9_994);
  // Each render of a text row splits its body once.
  const renderBody = jest.spyOn(links, 'splitByLinks');

  await fillFields({ Message: 'a' });
  await runAndRender(() => advanceTime(MINUTE_MS));
  expect(renderBody).not.toHaveBeenCalled();

  await runAndRender(() => app.project.appendMessage());
  expect(renderBody).toHaveBeenCalledWith('Message 10001');
  expect(renderBody.mock.calls.length).toBeLessThanOrEqual(2);
});
