import { playHaptic } from '@/services/haptics';
import type { PickedFile } from '@/services/types';
import type { Post } from '@/store/outboxItem';

import { useAppNavigation } from './useAppNavigation';
import { useProjectId } from './useProject';
import { useSession } from './useSession';

/** Returns a function that queues a post and then returns to the project's chat. */
export function usePostToChat(): (post: Post, file?: PickedFile) => Promise<void> {
  const navigation = useAppNavigation();
  const projectId = useProjectId();
  const { sync } = useSession();
  return async (post, file) => {
    await sync.outbox.enqueuePost(projectId, post, file);
    playHaptic('send');
    navigation.popTo('Chat', { projectId });
  };
}
