import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  plain: { className: '', color: 'link', iconSize: 26 },
  muted: { className: '', color: 'textSecondary', iconSize: 24 },
  subtle: { className: '', color: 'textSecondary', iconSize: 18 },
  tonal: { className: 'bg-linkContainer', color: 'link', iconSize: 26 },
  filled: { className: 'bg-primary', color: 'onPrimary', iconSize: 24 },
  overlay: { className: 'bg-scrim/75', color: 'onPrimary', iconSize: 24 },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isBusy = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { className, color, iconSize } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={clsx(
        'size-touch items-center justify-center rounded-full active:opacity-60',
        className,
        isDisabled && 'opacity-40',
      )}
    >
      {isBusy ? <Spinner color={color} /> : <Icon name={icon} size={iconSize} color={color} />}
    </Pressable>
  );
}
