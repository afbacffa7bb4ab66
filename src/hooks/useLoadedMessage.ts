import { useStore } from 'zustand';

import type { Message } from '@/api/types';
import type { Timeline } from '@/store/timeline';

import { useProjectId } from './useProject';
import { useSession } from './useSession';

/** The newest message that `isMatch` accepts among those of the project that the app has loaded. */
export function useLoadedMessage(isMatch: (message: Message) => boolean): Message | undefined {
  const projectId = useProjectId();
  const { stores } = useSession();
  const findMessage = (timelines: Record<string, Timeline>): Message | undefined =>
    timelines[projectId]?.messages.findLast(isMatch);
  const latestMatch = useStore(stores.timelines, findMessage);
  const jumpMatch = useStore(stores.jumpTimelines, findMessage);
  return latestMatch ?? jumpMatch;
}
