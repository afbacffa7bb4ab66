import type { Message, MessagePreview } from '@/api/types';
import { usePeople } from '@/hooks/usePeople';
import { useSession } from '@/hooks/useSession';
import { getExcerpt } from '@/lib/search';
import { getFirstName } from '@/lib/text';

import { describeSystemEvent, summarizeMessage } from './messageText';

/** Returns a function that words a message of the project as "Marco: Tile arrives Tuesday". */
export function useMessagePreview(
  projectId: string,
): (message: Message | MessagePreview, searchQuery?: string) => string {
  const { userId } = useSession();
  const getPerson = usePeople(projectId, { isCacheOnly: true });

  return (message, searchQuery = '') => {
    const { senderId, systemEvent } = message;
    const listedName = 'senderName' in message ? message.senderName : null;
    const senderName = listedName ? getFirstName(listedName) : getPerson(senderId).shortName;
    if (systemEvent) {
      const subjectName = getPerson(systemEvent.subjectUserId).shortName;
      return describeSystemEvent(systemEvent, { senderName, subjectName });
    }
    const summary = getExcerpt(summarizeMessage(message), searchQuery);
    return `${senderId === userId ? 'You' : senderName}: ${summary}`;
  };
}
