import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

const CELL_SIZE = 18;
// Covers the widest phone; the parent clips the rest.
const LINE_COUNT = 48;
const EXTENT = CELL_SIZE * LINE_COUNT;
const GRID_PATH = Array.from({ length: LINE_COUNT }, (_, index) => {
  const offset = (index + 1) * CELL_SIZE - 0.5;
  return `M${offset} 0V${EXTENT}M0 ${offset}H${EXTENT}`;
}).join('');

/** Fills its parent with blueprint paper. */
export function BlueprintGrid(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="absolute inset-0 bg-blueprint">
      <Svg width="100%" height="100%">
        <Path d={GRID_PATH} stroke={colors.onPrimary} strokeOpacity={0.1} />
      </Svg>
    </View>
  );
}
