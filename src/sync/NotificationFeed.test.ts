import type { Message, User } from '@/api/types';
import { buildPushNotification, buildSystemEvent, OWNER } from '@dev/testing/builders';
import { createSignedInDevice, type TestDevice } from '@dev/testing/TestDevice';
import { flushTasks } from '@dev/testing/time';

const showNotification = jest.fn();
let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice();
  device.session.sync.notifications.notificationReceived.subscribe(showNotification);
});

test('announces a message once when its event repeats and its push follows', () => {
  const message = device.project.appendMessage();

  device.network.socket.emitCreatedMessage(message);
  device.services.pushGateway.emitNotification(buildPushNotification({ messageId: message.id }));

  expect(showNotification).toHaveBeenCalledTimes(1);
});

test("is silent about the user's own message", () => {
  device.project.appendMessage({ senderId: OWNER.id });

  expect(showNotification).not.toHaveBeenCalled();
});

test('is silent about a muted project', async () => {
  device.project.updateFields({ muted: true });
  await flushTasks();

  device.project.appendMessage();
  device.services.pushGateway.emitNotification(buildPushNotification());

  expect(showNotification).not.toHaveBeenCalled();
});

test.each<[keyof User, Partial<Message>]>([
  ['notifyMessages', { type: 'text' }],
  ['notifyPlanUpdates', { type: 'planUpdate' }],
  ['notifyChangeOrders', { type: 'changeOrder' }],
  [
    'notifyChangeOrders',
    { type: 'system', systemEvent: buildSystemEvent({ changeOrderId: 'c1' }) },
  ],
])('turning off %s silences its category (%#)', (toggle, messageFields) => {
  device.session.stores.user.setState({ [toggle]: false });

  device.project.appendMessage(messageFields);

  expect(showNotification).not.toHaveBeenCalled();
});
