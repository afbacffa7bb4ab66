import { screen } from '@testing-library/react-native';

import { buildSystemEvent, CLIENT, MEMBER, OWNER, PROJECT_ID } from '@dev/testing/builders';
import {
  getHeading,
  longPressText,
  pressButton,
  pressElement,
  queryButton,
  runAndRender,
} from '@dev/testing/interactions';
import { sendText, TestApp } from '@dev/testing/TestApp';
import { advanceTime, SECOND_MS } from '@dev/testing/time';

const PAGE_ROUTE = 'GET /projects/{projectId}/messages';
const SEND_ROUTE = 'POST /projects/{projectId}/messages';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

describe('a chat that is not cached', () => {
  test('shows a skeleton, then says that it is empty', async () => {
    const deliverResponses = app.network.delayResponses(PAGE_ROUTE);
    await app.launchIntoChat();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await runAndRender(deliverResponses);
    expect(getHeading('No messages yet')).toBeOnTheScreen();
  });

  test('offers Retry when it cannot load', async () => {
    app.project.appendMessage();
    const endFault = app.network.failRequests(PAGE_ROUTE, { status: 500 });
    await app.launchIntoChat();
    endFault();

    await pressButton('Retry');

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });
});

describe('delivery', () => {
  beforeEach(() => app.launchIntoChat());

  test('goes from Sending offline to Sent and Read', async () => {
    await runAndRender(() => app.network.goOffline());
    await sendText('Tile is here');
    expect(screen.getByLabelText(/^Sending/)).toBeOnTheScreen();

    await runAndRender(() => app.network.goOnline());
    expect(screen.getByLabelText(/^Sent/)).toBeOnTheScreen();

    await runAndRender(() => app.project.setReadMarker(CLIENT.id, 1));
    expect(screen.getByLabelText(/^Read/)).toBeOnTheScreen();
  });

  test("that fails shows in the project's row, also after a restart, and can be retried", async () => {
    const endFault = app.network.failRequests(SEND_ROUTE, { status: 500 });
    await sendText('Tile is here');
    await pressButton('Back');
    await runAndRender(() => advanceTime(5 * SECOND_MS));
    endFault();
    await app.restart();

    await pressButton('1 message not sent');
    await pressButton('Retry');

    expect(app.project.messages).toMatchObject([{ body: 'Tile is here' }]);
  });

  describe('to a project that was archived meanwhile', () => {
    beforeEach(async () => {
      await runAndRender(() => app.network.goOffline());
      await sendText('Tile is here');
      app.project.updateFields({ status: 'archived' });
      app.network.failRequests(SEND_ROUTE, { status: 409, code: 'project_archived' });
      await runAndRender(() => app.network.goOnline());
    });

    test('fails with the reason, and a notice replaces the composer', () => {
      expect(screen.getByRole('alert', { name: 'This project is archived.' })).toBeOnTheScreen();
      expect(screen.getByRole('status', { name: /You can read everything/ })).toBeOnTheScreen();
      expect(screen.queryByLabelText('Message')).toBeNull();
    });

    test('can be copied', async () => {
      await pressButton('Copy or discard');
      await pressButton('Copy');

      expect(app.services.sharing.copyText).toHaveBeenCalledWith('Tile is here');
    });

    test('can be discarded', async () => {
      await pressButton('Copy or discard');
      await pressButton('Discard');

      expect(screen.queryByText('Tile is here', { includeHiddenElements: true })).toBeNull();
    });
  });
});

test('words a system notice in the list and in the chat', async () => {
  const expectedText = 'Dana Smith approved CO #1 · $240.00';
  const systemEvent = buildSystemEvent({
    kind: 'changeOrderApproved',
    actorName: 'Dana Smith',
    number: 1,
    amount: '240.00',
    currency: 'USD',
  });
  app.project.appendMessage({ type: 'system', senderId: CLIENT.id, systemEvent });
  await app.launchAs();

  await pressButton(expectedText);

  expect(screen.getByLabelText('Messages')).toHaveTextContent(expectedText, { exact: false });
});

test('dials a tapped phone number', async () => {
  app.project.appendMessage({ body: 'Call (415) 555-0134 first' });
  await app.launchIntoChat();

  await pressElement('link', '(415) 555-0134');

  expect(app.services.systemLinks.openUrl).toHaveBeenCalledWith('tel:4155550134');
});

test('shows who is typing', async () => {
  await app.launchIntoChat();

  await runAndRender(() =>
    app.project.publishEvent({ type: 'typing', projectId: PROJECT_ID, userId: MEMBER.id }),
  );

  expect(screen.getByText('Marco is typing…')).toBeOnTheScreen();
});

test('shows the cached message of a deleted account as from a former member', async () => {
  app.project.appendMessage({ senderId: MEMBER.id });
  await app.launchIntoChat();

  await runAndRender(() => {
    app.project.removeMember(MEMBER.id);
    app.project.publishEvent({ type: 'project.updated', projectId: PROJECT_ID });
  });

  expect(screen.getByText('Former member')).toBeOnTheScreen();
});

describe('the message menu', () => {
  async function openMenu(senderId: string) {
    const message = app.project.appendMessage({ senderId, body: 'Gate code 4471' });
    await app.launchIntoChat();
    await longPressText('Gate code 4471');
    return message;
  }

  test("offers no Delete for another person's message", async () => {
    await openMenu(MEMBER.id);

    expect(['Reply', 'Copy', 'Info', 'Delete'].filter(queryButton)).toEqual([
      'Reply',
      'Copy',
      'Info',
    ]);
  });

  test("deletes the user's own message", async () => {
    const { id } = await openMenu(OWNER.id);
    app.server.setRoute('DELETE /messages/{messageId}', () => app.project.deleteMessage(id));

    await pressButton('Delete');
    await pressButton('Delete for everyone');

    expect(screen.getByText('Message deleted')).toBeOnTheScreen();
  });

  test('starts a reply', async () => {
    const { id } = await openMenu(MEMBER.id);

    await pressButton('Reply');
    await sendText('Thanks');

    expect(app.network.getRequestBodies(SEND_ROUTE)).toMatchObject([{ replyToId: id }]);
  });

  test('lists who has read the message', async () => {
    app.project.setReadMarker(CLIENT.id, 1);
    await openMenu(OWNER.id);

    await pressButton('Info');

    const lines = screen.getAllByText(/^(Read by|Not read yet|Dana Smith|Marco Diaz)$/);
    expect(lines.map((line) => line.props.children)).toEqual([
      'Read by',
      'Dana Smith',
      'Not read yet',
      'Marco Diaz',
    ]);
  });
});
