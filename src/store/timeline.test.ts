import { buildMessage, buildTimeline } from '@dev/testing/builders';

import {
  extendTimeline,
  insertMessages,
  replaceTimeline,
  type Timeline,
  trimTimeline,
} from './timeline';

function getSequences(timeline: Timeline) {
  return timeline.messages.map((message) => message.sequence);
}

describe('insertMessages', () => {
  test('orders by sequence and holds each message once', () => {
    const { messages } = buildTimeline([3, 1, 2, 3]);

    expect(getSequences(insertMessages(buildTimeline([]), messages))).toEqual([1, 2, 3]);
  });

  test('keeps the higher revision of a message', () => {
    const original = buildMessage();
    const deletion = { ...original, revision: 2, deleted: true };

    const timeline = insertMessages(buildTimeline([]), [original, deletion, original]);

    expect(timeline.messages).toEqual([deletion]);
  });

  test('advances the revision only up to a gap', () => {
    const { messages } = buildTimeline([2, 3, 5]);

    expect(insertMessages(buildTimeline([1]), messages).revision).toBe(3);
  });

  test.each([
    ['older', 1],
    ['newer', 9],
  ])('counts a message beyond the %s end without inserting it', (_, sequence) => {
    const timeline = buildTimeline([4, 5], {
      revision: 9,
      hasOlderMessages: true,
      hasNewerMessages: true,
    });

    const result = insertMessages(timeline, [buildMessage({ sequence, revision: 10 })]);

    expect(result).toEqual({ ...timeline, revision: 10 });
  });
});

describe('extendTimeline', () => {
  const timeline = buildTimeline([3, 4], { revision: 8, hasOlderMessages: true });

  test('takes only the flag of the extended end from the page', () => {
    const result = extendTimeline(
      timeline,
      buildTimeline([1, 2], { hasNewerMessages: true }),
      'older',
    );

    expect(getSequences(result)).toEqual([1, 2, 3, 4]);
    expect(result).toMatchObject({ hasOlderMessages: false, hasNewerMessages: false });
  });

  test('can lower the revision but never raise it', () => {
    expect(extendTimeline(timeline, buildTimeline([2], { revision: 7 }), 'older').revision).toBe(7);
    expect(extendTimeline(timeline, buildTimeline([2], { revision: 9 }), 'older').revision).toBe(8);
  });
});

test('replaceTimeline keeps only the messages that are newer than the page', () => {
  const page = buildTimeline([300, 301], { hasOlderMessages: true });

  expect(getSequences(replaceTimeline(buildTimeline([1, 302]), page))).toEqual([300, 301, 302]);
});

test('trimTimeline keeps the newest 100 messages and marks the older end', () => {
  const sequences = Array.from({ length: 101 }, (_, index) => index + 1);

  const timeline = trimTimeline(buildTimeline(sequences));

  expect(getSequences(timeline)).toEqual(sequences.slice(1));
  expect(timeline.hasOlderMessages).toBe(true);
});
