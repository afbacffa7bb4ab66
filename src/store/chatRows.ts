import type { Message, SystemEvent } from '@/api/types';

import type { OutboxItem } from './outboxItem';
import { coversSequence, selectIncomingMessages, type Timeline } from './timeline';

// Consecutive messages of one sender within this interval share a name and an avatar.
const GROUP_WINDOW_MS = 3 * 60_000;

interface GroupPosition {
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

/** Something that a person posted: a message of the server, or an item that is still queued. */
export type ChatEntry =
  { type: 'message'; message: Message } | { type: 'outboxItem'; item: OutboxItem };

export type EntryRow = ChatEntry & GroupPosition;

export type ChatRow = { key: string } & (
  | EntryRow
  | { type: 'system'; message: Message; event: SystemEvent }
  | { type: 'day'; timestamp: string }
  | { type: 'unreadDivider'; unreadCount: number }
);

/** What was unread when the chat opened. */
export interface UnreadRange {
  readSequence: number;
  unreadCount: number;
}

interface ChatRowSources {
  timeline: Timeline | undefined;
  outboxItems: OutboxItem[] | undefined;
  userId: string;
  unreadRange: UnreadRange | null;
}

/** Whether the rows of `timeline` include the position of `sequence`. */
export function hasRowsAround(timeline: Timeline | undefined, sequence: number): boolean {
  return !!timeline && coversSequence(timeline, sequence - 1) && coversSequence(timeline, sequence);
}

export function getRowSequence(row: ChatRow): number | undefined {
  return 'message' in row ? row.message.sequence : undefined;
}

/** Accumulates rows, inserting day separators and joining entries into groups. */
class RowBuilder {
  rows: ChatRow[] = [];

  private latestDayStartMs = 0;
  private group: { senderId: string | null; timeMs: number; lastRow: GroupPosition } | null = null;

  addMessage(message: Message): void {
    const { id, senderId, clientTempId, sentAt, systemEvent } = message;
    this.addDaySeparator(sentAt);
    if (systemEvent) {
      this.addStandaloneRow({ type: 'system', key: id, message, event: systemEvent });
    } else {
      this.addEntry(
        { type: 'message', message },
        { senderId, clientTempId: clientTempId ?? id, sentAt },
      );
    }
  }

  addOutboxItem(item: OutboxItem, senderId: string): void {
    const { clientTempId, createdAt: sentAt } = item;
    this.addEntry({ type: 'outboxItem', item }, { senderId, clientTempId, sentAt });
  }

  addUnreadDivider(firstUnreadMessage: Message, { unreadCount }: UnreadRange): void {
    this.addDaySeparator(firstUnreadMessage.sentAt);
    this.addStandaloneRow({ type: 'unreadDivider', key: 'unread', unreadCount });
  }

  private addStandaloneRow(row: ChatRow): void {
    this.rows.push(row);
    this.group = null;
  }

  addDaySeparator(timestamp: string): void {
    const dayStartMs = new Date(timestamp).setHours(0, 0, 0, 0);
    if (dayStartMs <= this.latestDayStartMs) return;
    this.latestDayStartMs = dayStartMs;
    this.addStandaloneRow({ type: 'day', key: `day/${dayStartMs}`, timestamp });
  }

  private addEntry(
    entry: ChatEntry,
    { senderId, clientTempId, sentAt }: Pick<Message, 'senderId' | 'clientTempId' | 'sentAt'>,
  ): void {
    const timeMs = Date.parse(sentAt);
    // An item and the message that confirms it share a key, so that the row stays in place.
    const key = `${senderId}/${clientTempId}`;
    const row = { ...entry, key, isFirstInGroup: true, isLastInGroup: true };
    if (this.group?.senderId === senderId && timeMs - this.group.timeMs < GROUP_WINDOW_MS) {
      this.group.lastRow.isLastInGroup = false;
      row.isFirstInGroup = false;
    }
    this.rows.push(row);
    this.group = { senderId, timeMs, lastRow: row };
  }
}

/**
 * Later messages go below an unsent item, which would otherwise keep them off the screen. The
 * user's own stay above an item that is still sending, since they were ahead of it in the queue.
 */
function isAboveMessage(item: OutboxItem, message: Message, userId: string): boolean {
  return (
    message.sequence > item.afterSequence &&
    (item.state === 'failed' || message.senderId !== userId)
  );
}

export function buildChatRows({
  timeline,
  outboxItems,
  userId,
  unreadRange,
}: ChatRowSources): ChatRow[] {
  const messages = timeline?.messages ?? [];
  const [firstUnreadMessage] =
    unreadRange && hasRowsAround(timeline, unreadRange.readSequence + 1)
      ? selectIncomingMessages(timeline, { afterSequence: unreadRange.readSequence, userId })
      : [];
  const remainingItems = new Set(timeline?.hasNewerMessages ? [] : outboxItems);

  const builder = new RowBuilder();
  for (const message of messages) {
    // The oldest loaded message has no row yet: its name and day separator depend on the message
    // before it, and changing them when that page arrives would move the list.
    if (timeline?.hasOlderMessages && message === messages[0]) {
      builder.addMessage(message);
      builder.rows = [];
      continue;
    }
    for (const item of remainingItems) {
      if (!isAboveMessage(item, message, userId)) continue;
      builder.addOutboxItem(item, userId);
      remainingItems.delete(item);
    }
    if (unreadRange && message === firstUnreadMessage) {
      builder.addUnreadDivider(message, unreadRange);
    }
    builder.addMessage(message);
  }
  for (const item of remainingItems) {
    builder.addDaySeparator(item.createdAt);
    builder.addOutboxItem(item, userId);
  }
  return builder.rows;
}
