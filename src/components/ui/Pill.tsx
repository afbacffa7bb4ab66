import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { type Tone, TONES } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: PillProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 rounded-field px-2.5 py-1"
      style={{ backgroundColor: colors[container] }}
    >
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <Text variant="caption" weight="semibold" color={foreground} className="shrink text-center">
        {label}
      </Text>
    </View>
  );
}
