import { onAbort } from '@/lib/async';

import type { SyncContext } from './context';
import type { SocketManager } from './socket/SocketManager';

const TYPING_FRAME_INTERVAL_MS = 3_000;
// Longer than the frame interval, so that continuous typing does not flicker.
export const TYPING_EXPIRY_MS = 5_000;

/** Sends and tracks the transient "is typing" state. */
export class TypingSync {
  private readonly lastFrameTimesMs = new Map<string, number>();
  private readonly expiryTimers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly context: SyncContext,
    private readonly socketManager: SocketManager,
  ) {
    onAbort(context.signal, () => this.expiryTimers.forEach((timer) => clearTimeout(timer)));
  }

  reportOwnTyping(projectId: string): void {
    const elapsedMs = Date.now() - (this.lastFrameTimesMs.get(projectId) ?? 0);
    if (elapsedMs < TYPING_FRAME_INTERVAL_MS) return;
    this.lastFrameTimesMs.set(projectId, Date.now());
    this.socketManager.sendFrame({ type: 'typing', projectId });
  }

  addTypingUser(projectId: string, userId: string): void {
    if (userId === this.context.userId) return;
    const timerKey = `${projectId}/${userId}`;
    clearTimeout(this.expiryTimers.get(timerKey));
    this.expiryTimers.set(
      timerKey,
      setTimeout(() => this.removeTypingUser(projectId, userId), TYPING_EXPIRY_MS),
    );

    const { typingUserIds } = this.context.stores;
    const userIds = typingUserIds.getEntry(projectId) ?? [];
    if (!userIds.includes(userId)) typingUserIds.setEntry(projectId, [...userIds, userId]);
  }

  removeTypingUser(projectId: string, userId: string): void {
    const { typingUserIds } = this.context.stores;
    const userIds = typingUserIds.getEntry(projectId);
    if (!userIds?.includes(userId)) return;
    const remainingIds = userIds.filter((id) => id !== userId);
    typingUserIds.setEntry(projectId, remainingIds);
  }
}
