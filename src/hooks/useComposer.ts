import { LIMITS } from '@/api/limits';
import { cleanText, countCharacters } from '@/lib/text';
import { playHaptic } from '@/services/haptics';
import { updateDraft } from '@/store/drafts';

import { useAction } from './useAction';
import { useEntry } from './useEntry';
import { useProjectId } from './useProject';
import { useSession } from './useSession';

export const MAX_MESSAGE_LENGTH = LIMITS.SendMessageRequest.body.maxLength;

interface ComposerState {
  text: string;
  characterCount: number;
  replyToId: string | undefined;
  setText: (text: string) => void;
  cancelReply: () => void;
  /** Queues `text`, as a reply if one is started, and then clears the draft. */
  sendText: (text: string) => void;
}

export function useComposer(): ComposerState {
  const projectId = useProjectId();
  const { stores, sync } = useSession();
  const { text = '', replyToId } = useEntry(stores.drafts, projectId) ?? {};

  const sending = useAction(async (sentText: string) => {
    playHaptic('send');
    await sync.outbox.enqueuePost(projectId, {
      type: 'text',
      body: cleanText(sentText),
      replyToId,
    });
    // Keeps whatever was typed while the message was being stored.
    const remainingText = stores.drafts.getEntry(projectId)?.text.replace(sentText, '') ?? '';
    updateDraft(stores.drafts, projectId, { text: remainingText, replyToId: undefined });
  });

  return {
    text,
    characterCount: countCharacters(cleanText(text)),
    replyToId,
    setText: (nextText) => {
      updateDraft(stores.drafts, projectId, { text: nextText });
      if (nextText !== '') sync.typing.reportOwnTyping(projectId);
    },
    cancelReply: () => updateDraft(stores.drafts, projectId, { replyToId: undefined }),
    sendText: sending.run,
  };
}
