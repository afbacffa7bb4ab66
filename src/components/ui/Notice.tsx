import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { type Tone, TONES } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  children: ReactNode;
}

/** A tinted message inside a screen's content. */
export function Notice({ tone, icon, children }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];
  return (
    <View
      accessible
      role={tone === 'error' ? 'alert' : 'status'}
      className="flex-row items-center gap-3 rounded-button px-3.5 py-3"
      style={{ backgroundColor: colors[container] }}
    >
      <Icon name={icon} color={foreground} />
      <Text variant="secondary" color={foreground} className="flex-1">
        {children}
      </Text>
    </View>
  );
}
