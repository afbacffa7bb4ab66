import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Action {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionRowProps extends Action, Pick<PressableProps, 'role' | 'aria-checked'> {
  trailing?: ReactNode;
}

export function ActionRow({
  icon,
  label,
  onPress,
  isDestructive,
  trailing,
  ...props
}: ActionRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-control flex-row items-center gap-3 px-3.5 py-2 active:bg-surfaceMuted"
      {...props}
    >
      <Icon name={icon} color={isDestructive ? 'error' : 'textSecondary'} />
      <Text weight="medium" color={isDestructive ? 'error' : 'text'} className="flex-1">
        {label}
      </Text>
      {trailing}
    </Pressable>
  );
}
