import { fireEvent, screen } from '@testing-library/react-native';

import { CLIENT, MEMBER } from '@dev/testing/builders';
import { fillFields, getButton, pressButton, queryButton } from '@dev/testing/interactions';
import { openChat, sendText, TestApp } from '@dev/testing/TestApp';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

describe('the draft', () => {
  beforeEach(async () => {
    await app.launchIntoChat();
    await fillFields({ Message: 'Almost done' });
  });

  test('shows in the list and survives a restart', async () => {
    await app.restart();

    await pressButton('Draft: Almost done');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Almost done');
  });

  test.each([
    ['erased', () => fireEvent.changeText(screen.getByLabelText('Message'), '')],
    ['sent', () => fireEvent.press(getButton('Send'))],
  ])('is empty when it was %s just before leaving', async (_, finishDraft) => {
    finishDraft();
    await pressButton('Back');

    await openChat();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });
});

describe('the length limit', () => {
  beforeEach(() => app.launchIntoChat());

  test('allows 4,000 emoji', async () => {
    await sendText('🔨'.repeat(4_000));

    expect(app.project.messages).toHaveLength(1);
  });

  test('stops 4,001 characters and keeps the text', async () => {
    const text = 'a'.repeat(4_001);

    await sendText(text);

    expect(screen.getByText(/^Too long to send/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
    expect(app.project.messages).toEqual([]);
  });
});

test.each([
  { user: MEMBER, expectedItems: ['File', 'Change order', 'Plan update', 'Measurement project'] },
  { user: CLIENT, expectedItems: ['File'] },
])('the attach menu offers a $user.id what the role may post', async ({ user, expectedItems }) => {
  await app.launchIntoChat(user);

  await pressButton('Attach');

  expect(
    ['File', 'Change order', 'Plan update', 'Measurement project'].filter(queryButton),
  ).toEqual(expectedItems);
});

test('tells the team that a client can read the chat', async () => {
  await app.launchIntoChat(MEMBER);

  expect(screen.getByText('Dana (client) can read this chat')).toBeOnTheScreen();
});

test('sends a quick reply with one tap', async () => {
  await app.launchIntoChat(MEMBER);
  fireEvent(screen.getByLabelText('Message'), 'focus');

  await pressButton('On my way');

  expect(app.project.messages).toMatchObject([{ body: 'On my way' }]);
});

test('keeps the text when it cannot be stored', async () => {
  app.device.captureCrashReports();
  await app.launchIntoChat();
  jest.spyOn(app.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));

  await sendText('Tile is here');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Tile is here');
  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
});
