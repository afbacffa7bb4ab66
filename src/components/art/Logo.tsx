import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

/** assets/logo.svg with its two colors swapped, for a blue background. */
export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={colors.onPrimary} />
      <Path
        d="M32 22h32a14 14 0 0 1 14 14v18a14 14 0 0 1-14 14H44L29.5 79a1.5 1.5 0 0 1-2.5-1.2V67A14 14 0 0 1 18 54V36a14 14 0 0 1 14-14z"
        fill={colors.blueprint}
      />
      <Path d="M33 53 63 37" stroke={colors.onPrimary} strokeWidth={4.5} />
      <G fill={colors.onPrimary}>
        <Circle cx={33} cy={53} r={5.5} />
        <Circle cx={63} cy={37} r={5.5} />
      </G>
    </Svg>
  );
}
