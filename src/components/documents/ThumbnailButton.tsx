import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { FillImage } from '@/components/ui/FillImage';

export interface ThumbnailButtonProps {
  uri: string | undefined;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One page or photo in the strip under a full-screen image. */
export function ThumbnailButton({
  uri,
  label,
  isSelected,
  onPress,
}: ThumbnailButtonProps): ReactNode {
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className={clsx(
        'size-control overflow-hidden rounded-field border-2 bg-surfaceMuted active:opacity-80',
        isSelected ? 'border-link' : 'border-border opacity-60',
      )}
    >
      {uri && <FillImage uri={uri} enforceEarlyResizing />}
    </Pressable>
  );
}
