import { createContext } from 'react';

import type { Decision } from '@/components/changeOrders/DecisionDialog';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { ChatEntry } from '@/store/chatRows';

/** What a row can ask of the chat screen. The object is stable, so it re-renders no row. */
export interface ChatActions {
  openMenu: (entry: ChatEntry) => void;
  confirmDecision: (decision: Decision) => void;
  startReply: (messageId: string) => void;
  showMessage: (sequence: number) => void;
}

export const ChatActionsContext = createContext<ChatActions | null>(null);

export function useChatActions(): ChatActions {
  return useRequiredContext(ChatActionsContext, 'ChatActionsContext');
}
