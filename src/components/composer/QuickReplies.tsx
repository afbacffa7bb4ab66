import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';

const QUICK_REPLIES = ['On my way', 'On site', 'Done for today', 'Running late', 'Got it'];

export function QuickReplies({ onSend }: { onSend: (text: string) => void }): ReactNode {
  return (
    <ChipRow>
      {QUICK_REPLIES.map((text) => (
        <Chip key={text} label={text} onPress={() => onSend(text)} />
      ))}
    </ChipRow>
  );
}
