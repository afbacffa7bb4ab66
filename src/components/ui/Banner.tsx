import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { type Tone, TONES } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  text: string;
  action?: { label: string; onPress: () => void };
}

/** A full-width strip under a screen's header. With an `action`, all of it is the button. */
export function Banner({ tone, icon, text, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];
  return (
    <Pressable
      role={action ? 'button' : 'status'}
      aria-live="polite"
      onPress={action?.onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 px-4 py-2.5',
        action && 'min-h-touch active:opacity-70',
      )}
      style={{ backgroundColor: colors[container] }}
    >
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="label" color={foreground} className={action ? 'flex-1' : 'shrink'}>
        {text}
      </Text>
      {action && (
        <Text variant="label" color={foreground} className="underline">
          {action.label}
        </Text>
      )}
    </Pressable>
  );
}
