import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatBadgeCount } from '@/lib/text';

import { Text } from './Text';

interface UnreadBadgeProps {
  count: number;
  isMuted?: boolean;
}

export function UnreadBadge({ count, isMuted = false }: UnreadBadgeProps): ReactNode {
  if (count === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`${count} unread`}
      className={clsx(
        'min-w-[22px] items-center rounded-full px-1.5 py-[3px]',
        isMuted ? 'bg-border' : 'bg-primary',
      )}
    >
      <Text variant="caption" weight="semibold" color={isMuted ? 'text' : 'onPrimary'}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}
