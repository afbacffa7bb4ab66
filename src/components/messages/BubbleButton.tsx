import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useMessageFrame } from './messageFrame';

/** A tappable part of a bubble, on which a long press still opens the message's menu. */
export function BubbleButton({ className, ...props }: PressableProps): ReactNode {
  const { openMenu } = useMessageFrame();
  return (
    <Pressable
      role={props.onPress ? 'button' : undefined}
      onLongPress={openMenu}
      accessibilityActions={[{ name: 'longpress', label: 'Message options' }]}
      onAccessibilityAction={openMenu}
      className={clsx('active:opacity-70', className)}
      {...props}
    />
  );
}
