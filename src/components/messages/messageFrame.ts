import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Person } from '@/store/people';

export type DeliveryState = 'sending' | 'failed' | 'sent' | 'read';

/** What every kind of bubble and card shows or does besides its own content. */
export interface MessageFrame {
  sender: Person;
  isOwn: boolean;
  isFirstInGroup: boolean;
  timestamp: string;
  deliveryState: DeliveryState;
  openMenu: () => void;
}

export const MessageFrameContext = createContext<MessageFrame | null>(null);

export function useMessageFrame(): MessageFrame {
  return useRequiredContext(MessageFrameContext, 'MessageFrameContext');
}
