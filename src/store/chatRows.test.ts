import type { Message } from '@/api/types';
import {
  buildMessage,
  buildOutboxItem,
  buildSystemEvent,
  buildTimeline,
  CLIENT,
  OWNER,
} from '@dev/testing/builders';

import { buildChatRows, getRowSequence } from './chatRows';

type Sources = Partial<Parameters<typeof buildChatRows>[0]>;

function buildRows(sources: Sources) {
  return buildChatRows({
    timeline: undefined,
    outboxItems: undefined,
    userId: OWNER.id,
    unreadRange: null,
    ...sources,
  });
}

function getRowTypes(sources: Sources) {
  return buildRows(sources).map((row) => row.type);
}

function buildTimelineOf(...messageFields: Partial<Message>[]) {
  const messages = messageFields.map((fields, index) =>
    buildMessage({ sequence: index + 1, sentAt: '2025-01-15T09:00', ...fields }),
  );
  return buildTimeline([], { messages });
}

test("groups one sender's messages within three minutes", () => {
  const timeline = buildTimelineOf({}, { sentAt: '2025-01-15T09:02:59' });

  expect(buildRows({ timeline }).slice(1)).toMatchObject([
    { isFirstInGroup: true, isLastInGroup: false },
    { isFirstInGroup: false, isLastInGroup: true },
  ]);
});

test.each([
  ['another sender', [{ senderId: CLIENT.id }]],
  ['a pause of three minutes', [{ sentAt: '2025-01-15T09:03' }]],
  ['a system notice', [{ systemEvent: buildSystemEvent() }, {}]],
])('%s starts a new group', (_, laterMessages) => {
  const timeline = buildTimelineOf({}, ...laterMessages);

  expect(buildRows({ timeline }).at(-1)).toMatchObject({ isFirstInGroup: true });
});

test('starts each day with a separator', () => {
  const timeline = buildTimelineOf({ sentAt: '2025-01-14T23:59' }, {}, {});

  expect(getRowTypes({ timeline })).toEqual(['day', 'message', 'day', 'message', 'message']);
});

test('puts the divider above the first unread message of someone else', () => {
  const timeline = buildTimelineOf({}, { senderId: OWNER.id }, {});
  const unreadRange = { readSequence: 1, unreadCount: 1 };

  expect(getRowTypes({ timeline, unreadRange }).slice(-2)).toEqual(['unreadDivider', 'message']);
});

test('puts queued items last, whatever the device clock says', () => {
  const outboxItems = [buildOutboxItem({ createdAt: '2025-01-01T09:00', afterSequence: 1 })];

  expect(getRowTypes({ timeline: buildTimeline([1]), outboxItems })).toEqual([
    'day',
    'message',
    'outboxItem',
  ]);
});

test.each([
  { state: 'sending', senderId: CLIENT.id, expectedType: 'message' },
  { state: 'sending', senderId: OWNER.id, expectedType: 'outboxItem' },
  { state: 'failed', senderId: OWNER.id, expectedType: 'message' },
] as const)(
  'ends with the $expectedType when $senderId posts after a $state item',
  ({ state, senderId, expectedType }) => {
    const timeline = buildTimeline([], { messages: [buildMessage({ sequence: 1, senderId })] });
    const outboxItems = [buildOutboxItem({ state, afterSequence: 0 })];

    expect(getRowTypes({ timeline, outboxItems }).at(-1)).toBe(expectedType);
  },
);

test('shows a failed item that is older than every loaded message', () => {
  const timeline = buildTimeline([8, 9], { hasOlderMessages: true });
  const outboxItems = [buildOutboxItem({ state: 'failed', afterSequence: 2 })];

  expect(getRowTypes({ timeline, outboxItems })).toEqual(['outboxItem', 'message']);
});

test('omits queued items from a timeline that has newer messages', () => {
  const timeline = buildTimeline([1], { hasNewerMessages: true });

  expect(getRowTypes({ timeline, outboxItems: [buildOutboxItem()] })).toEqual(['day', 'message']);
});

test('a queued item and its message share a row key', () => {
  const item = buildOutboxItem();
  const timeline = buildTimelineOf({ senderId: OWNER.id, clientTempId: item.clientTempId });

  expect(buildRows({ timeline })[1]!.key).toBe(buildRows({ outboxItems: [item] })[1]!.key);
});

test('omits the oldest loaded message until the one before it is known', () => {
  const timeline = buildTimeline([51, 52, 53], { hasOlderMessages: true });

  expect(buildRows({ timeline }).map(getRowSequence)).toEqual([52, 53]);
});
