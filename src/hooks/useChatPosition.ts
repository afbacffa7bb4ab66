import { useCallback, useEffect, useState } from 'react';

import { hasRowsAround, type UnreadRange } from '@/store/chatRows';
import { selectActivity } from '@/store/projectActivity';
import type { Stores } from '@/store/stores';
import type { Timeline } from '@/store/timeline';
import { showToast } from '@/store/toastStore';

import { useEntry } from './useEntry';
import { useProjectId } from './useProject';
import { useSession } from './useSession';

export type ScrollTarget = { type: 'message' | 'firstUnread'; sequence: number } | { type: 'end' };

export interface ChatPosition {
  /** The jump timeline while one is open, else the project's timeline. */
  timeline: Timeline | undefined;
  unreadRange: UnreadRange | null;
  /** Where the list must scroll once its rows include the target. The list then clears it. */
  scrollTarget: ScrollTarget | null;
  setScrollTarget: (target: ScrollTarget | null) => void;
  /** Moves the divider to what is unread now, and scrolls there. */
  showFirstUnread: () => void;
}

function selectUnreadRange(stores: Stores, projectId: string): UnreadRange | null {
  const project = stores.projects.getEntry(projectId);
  const activity = project && selectActivity(stores, project);
  return activity?.unreadCount ? activity : null;
}

function getUnreadTarget(unreadRange: UnreadRange | null): ScrollTarget | null {
  return unreadRange && { type: 'firstUnread', sequence: unreadRange.readSequence + 1 };
}

/** Decides which part of the conversation the chat shows, and loads it when it is not cached. */
export function useChatPosition(anchorSequence: number | undefined): ChatPosition {
  const projectId = useProjectId();
  const { stores, sync, handleBackgroundError } = useSession();
  const latestTimeline = useEntry(stores.timelines, projectId);
  const jumpTimeline = useEntry(stores.jumpTimelines, projectId);

  const [unreadRange, setUnreadRange] = useState(() => selectUnreadRange(stores, projectId));
  const [scrollTarget, setScrollTarget] = useState<ScrollTarget | null>(
    anchorSequence === undefined
      ? getUnreadTarget(unreadRange)
      : { type: 'message', sequence: anchorSequence },
  );
  const showFirstUnread = useCallback(() => {
    const currentRange = selectUnreadRange(stores, projectId);
    setUnreadRange(currentRange);
    setScrollTarget(getUnreadTarget(currentRange));
  }, [stores, projectId]);

  const timeline = jumpTimeline ?? latestTimeline;
  const isTargetMissing =
    scrollTarget?.type === 'end'
      ? !!jumpTimeline
      : !!scrollTarget && !hasRowsAround(timeline, scrollTarget.sequence);

  useEffect(() => {
    if (!scrollTarget || !isTargetMissing) return;
    if (
      scrollTarget.type === 'end' ||
      hasRowsAround(stores.timelines.getEntry(projectId), scrollTarget.sequence)
    ) {
      sync.timelines.closeJumpTimeline(projectId);
      return;
    }
    const controller = new AbortController();
    sync.timelines
      .openJumpTimeline(projectId, scrollTarget.sequence, controller.signal)
      .catch((error) => {
        handleBackgroundError(error);
        if (controller.signal.aborted) return;
        // Falls back to the oldest cached row. `buildChatRows` gives `messages[0]` no row.
        const sequence = stores.timelines.getEntry(projectId)?.messages[1]?.sequence;
        const canFallBack = scrollTarget.type === 'firstUnread' && sequence !== undefined;
        setScrollTarget(canFallBack ? { type: 'firstUnread', sequence } : null);
        showToast('Older messages need a connection.');
      });
    return () => controller.abort();
  }, [scrollTarget, isTargetMissing, projectId, stores, sync, handleBackgroundError]);

  // The user's own post comes into view, from whichever screen it was made.
  useEffect(
    () =>
      stores.outboxes.subscribe((outboxes, previousOutboxes) => {
        const hasGrown =
          (outboxes[projectId]?.length ?? 0) > (previousOutboxes[projectId]?.length ?? 0);
        if (hasGrown) setScrollTarget({ type: 'end' });
      }),
    [projectId, stores],
  );

  useEffect(() => () => sync.timelines.closeJumpTimeline(projectId), [projectId, sync]);

  return { timeline, unreadRange, scrollTarget, setScrollTarget, showFirstUnread };
}
