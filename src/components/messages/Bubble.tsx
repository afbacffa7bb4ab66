import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';

import { useMessageFrame } from './messageFrame';

const CHAT_GUTTER = 12;
const MAX_WIDTH_FRACTION = 0.8;
const MAX_CARD_WIDTH = 286;

function useMaxBubbleWidth(): number {
  return Math.floor((useWindowDimensions().width - 2 * CHAT_GUTTER) * MAX_WIDTH_FRACTION);
}

export function useCardWidth(): number {
  return Math.min(MAX_CARD_WIDTH, useMaxBubbleWidth());
}

interface BubbleProps {
  /** Without it, the bubble is as wide as its content. */
  width?: number;
  isFilled?: boolean;
  className?: string;
  children: ReactNode;
}

/** The outline of every message. A long press opens the message's menu. */
export function Bubble({ width, isFilled = false, className, children }: BubbleProps): ReactNode {
  const { isOwn, isFirstInGroup, openMenu } = useMessageFrame();
  const maxWidth = useMaxBubbleWidth();
  return (
    <Pressable
      // Screen readers reach the buttons inside, and open the menu through `MessageMeta`.
      accessible={false}
      onLongPress={openMenu}
      style={{ width, maxWidth }}
      className={clsx(
        'overflow-hidden rounded-bubble border active:opacity-80',
        isFilled ? 'border-primary bg-primary' : 'border-border bg-surface',
        isOwn
          ? ['rounded-br-md', !isFirstInGroup && 'rounded-tr-md']
          : ['rounded-bl-md', !isFirstInGroup && 'rounded-tl-md'],
        className,
      )}
    >
      {children}
    </Pressable>
  );
}
