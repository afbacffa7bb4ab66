import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { type Tone, TONES } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
  shape?: 'square' | 'circle';
}

export function IconTile({ icon, tone, size = 46, shape = 'square' }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];
  const borderRadius = shape === 'circle' ? size / 2 : size / 4;
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius, backgroundColor: colors[container] }}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}
