import type { Message } from '@/api/types';

// Two pages: enough to read a day's work offline within the cache budget.
const STORED_MESSAGE_COUNT = 100;

/** A contiguous range of a project's messages. A page from the server has the same shape. */
export interface Timeline {
  /** Ordered by `sequence`. */
  messages: Message[];
  /** The project revision up to which `messages` is current. */
  revision: number;
  hasOlderMessages: boolean;
  hasNewerMessages: boolean;
  /** Set on a jump timeline: the sequence that it was opened around. */
  anchorSequence?: number;
}

/** Merges two lists by `sequence`, keeping the higher `revision` of each message. */
function mergeMessages(messages: Message[], incomingMessages: Message[]): Message[] {
  const merged = [...messages];
  for (const incoming of incomingMessages) {
    const index = merged.findLastIndex((message) => message.sequence <= incoming.sequence);
    const existing = merged[index];
    if (existing?.sequence !== incoming.sequence) merged.splice(index + 1, 0, incoming);
    else if (incoming.revision > existing.revision) merged[index] = incoming;
  }
  return merged;
}

/** Whether `sequence` lies within the range that `timeline` represents. */
export function coversSequence(timeline: Timeline, sequence: number): boolean {
  const { messages, hasOlderMessages, hasNewerMessages } = timeline;
  const isBeforeStart = hasOlderMessages && sequence < (messages[0]?.sequence ?? Infinity);
  const isAfterEnd = hasNewerMessages && sequence > (messages.at(-1)?.sequence ?? 0);
  return !isBeforeStart && !isAfterEnd;
}

/**
 * Merges messages from events, send responses or `changes`. The revision advances only over
 * consecutive revisions, so a missed message leaves it behind.
 */
export function insertMessages(timeline: Timeline, messages: Message[]): Timeline {
  const incomingRevisions = new Set(messages.map((message) => message.revision));
  let { revision } = timeline;
  while (incomingRevisions.has(revision + 1)) revision += 1;

  const coveredMessages = messages.filter(({ sequence }) => coversSequence(timeline, sequence));
  return { ...timeline, revision, messages: mergeMessages(timeline.messages, coveredMessages) };
}

export type PageDirection = 'older' | 'newer';

/** Adds the page adjacent to one end. Changes made since the page was read must be fetched again. */
export function extendTimeline(
  timeline: Timeline,
  page: Timeline,
  direction: PageDirection,
): Timeline {
  return {
    ...timeline,
    messages: mergeMessages(timeline.messages, page.messages),
    revision: Math.min(timeline.revision, page.revision),
    hasOlderMessages: (direction === 'older' ? page : timeline).hasOlderMessages,
    hasNewerMessages: (direction === 'newer' ? page : timeline).hasNewerMessages,
  };
}

/** Starts over from `page`, keeping the messages that arrived while it was in flight. */
export function replaceTimeline(timeline: Timeline | undefined, page: Timeline): Timeline {
  const newerMessages = timeline?.messages.filter(({ revision }) => revision > page.revision);
  return insertMessages(page, newerMessages ?? []);
}

export function trimTimeline(timeline: Timeline): Timeline {
  if (timeline.messages.length <= STORED_MESSAGE_COUNT) return timeline;
  const messages = timeline.messages.slice(-STORED_MESSAGE_COUNT);
  return { ...timeline, messages, hasOlderMessages: true };
}

/** The messages after `afterSequence` that someone other than `userId` sent. */
export function selectIncomingMessages(
  timeline: Timeline | undefined,
  { afterSequence, userId }: { afterSequence: number; userId: string },
): Message[] {
  const messages = timeline?.messages ?? [];
  const startIndex = messages.findLastIndex((message) => message.sequence <= afterSequence) + 1;
  return messages.slice(startIndex).filter((message) => message.senderId !== userId);
}
