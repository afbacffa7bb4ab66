import type { Message, SystemEvent } from '@/api/types';

import type { OutboxItem } from './outboxItem';
import { coversSequence, type Timeline } from './timeline';

// Messages of one sender that are closer together than this read as one thought.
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

  addStandaloneRow(row: ChatRow): void {
    this.rows.push(row);
    this.group = null;
  }

  addDaySeparator(timestamp: string): void {
    const dayStartMs = new Date(timestamp).setHours(0, 0, 0, 0);
    if (dayStartMs <= this.latestDayStartMs) return;
    this.latestDayStartMs = dayStartMs;
    this.addStandaloneRow({ type: 'day', key: `day/${dayStartMs}`, timestamp });
  }

  addEntry(
    entry: ChatEntry,
    source: { senderId: string | null; tempId: string; timestamp: string },
  ): void {
    const { senderId, tempId, timestamp } = source;
    const timeMs = Date.parse(timestamp);
    // An item and the message that confirms it share a key, so that the row stays in place.
    const row = {
      ...entry,
      key: `${senderId}/${tempId}`,
      isFirstInGroup: true,
      isLastInGroup: true,
    };
    if (this.group?.senderId === senderId && timeMs - this.group.timeMs < GROUP_WINDOW_MS) {
      this.group.lastRow.isLastInGroup = false;
      row.isFirstInGroup = false;
    }
    this.rows.push(row);
    this.group = { senderId, timeMs, lastRow: row };
  }
}

export function buildChatRows({
  timeline,
  outboxItems,
  userId,
  unreadRange,
}: ChatRowSources): ChatRow[] {
  const messages = timeline?.messages ?? [];
  const firstUnreadMessage =
    unreadRange && hasRowsAround(timeline, unreadRange.readSequence + 1)
      ? messages.find(
          ({ sequence, senderId }) => sequence > unreadRange.readSequence && senderId !== userId,
        )
      : undefined;

  const builder = new RowBuilder();
  for (const message of messages) {
    const { id, senderId, clientTempId, sentAt, systemEvent } = message;
    builder.addDaySeparator(sentAt);
    if (unreadRange && message === firstUnreadMessage) {
      builder.addStandaloneRow({
        type: 'unreadDivider',
        key: 'unread',
        unreadCount: unreadRange.unreadCount,
      });
    }
    if (systemEvent) {
      builder.addStandaloneRow({ type: 'system', key: id, message, event: systemEvent });
    } else {
      builder.addEntry(
        { type: 'message', message },
        { senderId, tempId: clientTempId ?? id, timestamp: sentAt },
      );
    }
    // The oldest loaded message has no row yet: its name and day separator depend on the message
    // before it, and changing them when that page arrives would move the list.
    if (timeline?.hasOlderMessages && message === messages[0]) builder.rows = [];
  }

  if (timeline?.hasNewerMessages) return builder.rows;
  for (const item of outboxItems ?? []) {
    builder.addDaySeparator(item.createdAt);
    builder.addEntry(
      { type: 'outboxItem', item },
      { senderId: userId, tempId: item.clientTempId, timestamp: item.createdAt },
    );
  }
  return builder.rows;
}
