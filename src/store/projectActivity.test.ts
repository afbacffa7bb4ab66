import { buildMessage, buildProject, buildTimeline, MEMBER, OWNER } from '@dev/testing/builders';

import { type ActivitySources, deriveActivity } from './projectActivity';

function deriveFrom(sources: Partial<ActivitySources>) {
  return deriveActivity({
    project: buildProject(),
    timeline: undefined,
    pendingReadSequence: undefined,
    userId: OWNER.id,
    ...sources,
  });
}

describe('the unread count', () => {
  test('is counted in a timeline that reaches back to the read marker', () => {
    const project = buildProject({ revision: 1, lastReadSequence: 1 });

    expect(deriveFrom({ project, timeline: buildTimeline([1, 2, 3]) }).unreadCount).toBe(2);
  });

  test("omits the user's own messages", () => {
    expect(deriveFrom({ timeline: buildTimeline([1, 2]), userId: MEMBER.id }).unreadCount).toBe(0);
  });

  test('follows a marker that the server has not acknowledged', () => {
    expect(
      deriveFrom({ timeline: buildTimeline([1, 2, 3]), pendingReadSequence: 2 }).unreadCount,
    ).toBe(1);
  });

  test("adds newer messages to the server's count when the marker is out of range", () => {
    const project = buildProject({ revision: 200, unreadCount: 200 });
    const timeline = buildTimeline([199, 200, 201], { hasOlderMessages: true });

    expect(deriveFrom({ project, timeline }).unreadCount).toBe(201);
  });

  test("is the server's while the timeline is behind the list", () => {
    const project = buildProject({ revision: 5, unreadCount: 5 });

    expect(deriveFrom({ project, timeline: buildTimeline([1]) }).unreadCount).toBe(5);
  });
});

test.each([
  [[1], 2],
  [[1, 2, 3], 3],
])(
  'with the timeline %j and message 2 listed, the preview is message %i',
  (sequences, expectedSequence) => {
    const project = buildProject({
      lastMessage: { ...buildMessage({ sequence: 2 }), senderName: null },
    });

    const { lastMessage } = deriveFrom({ project, timeline: buildTimeline(sequences) });

    expect(lastMessage?.sequence).toBe(expectedSequence);
  },
);
