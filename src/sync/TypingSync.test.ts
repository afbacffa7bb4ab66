import { MEMBER, OWNER, PROJECT_ID } from '@dev/testing/builders';
import { createSignedInDevice, type TestDevice } from '@dev/testing/TestDevice';
import { advanceTime, SECOND_MS } from '@dev/testing/time';

import { TYPING_EXPIRY_MS } from './TypingSync';

let device: TestDevice;

function publishTyping(userId: string) {
  device.project.publishEvent({ type: 'typing', projectId: PROJECT_ID, userId });
}

function getTypingUserIds() {
  return device.session.stores.typingUserIds.getEntry(PROJECT_ID) ?? [];
}

beforeEach(async () => {
  device = await createSignedInDevice();
});

test('sends one typing frame in three seconds', async () => {
  for (let second = 0; second < 6; second += 1) {
    device.session.sync.typing.reportOwnTyping(PROJECT_ID);
    await advanceTime(SECOND_MS);
  }

  expect(device.network.socket.sentFrames.filter(({ type }) => type === 'typing')).toHaveLength(2);
});

test('a member is typing until their last event expires', async () => {
  publishTyping(MEMBER.id);
  await advanceTime(SECOND_MS);
  publishTyping(MEMBER.id);
  await advanceTime(TYPING_EXPIRY_MS - 1);
  expect(getTypingUserIds()).toEqual([MEMBER.id]);

  await advanceTime(1);
  expect(getTypingUserIds()).toEqual([]);
});

test('a member stops typing when their message arrives', () => {
  publishTyping(MEMBER.id);

  device.project.appendMessage({ senderId: MEMBER.id });

  expect(getTypingUserIds()).toEqual([]);
});

test("ignores typing on the user's other device", () => {
  publishTyping(OWNER.id);

  expect(getTypingUserIds()).toEqual([]);
});
