import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILIES } from '@/theme/tokens';

const WALLS_PATH = 'M3 22H297V160H3ZM150 22V76M150 106V160M150 96H196M226 96H297M230 22V64';
const DETAILS_PATH = [
  'M3 0V12M150 0V12M297 0V12M3 6H297', // Dimension line
  'M3 42H104V22M23 42V112H3', // Counters
  'M150 76H120A30 30 0 0 0 150 106M196 96V126A30 30 0 0 0 226 96M110 160V130A30 30 0 0 1 140 160', // Doors
].join('');
const ROOM_LABELS = [
  { name: 'KITCHEN', x: 70, y: 86 },
  { name: 'PANTRY', x: 190, y: 60 },
  { name: 'BATH', x: 264, y: 60 },
];

/** The floor plan motif in white lines, as wide as its parent. */
export function FloorPlan({ hasLabels = false }: { hasLabels?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="aspect-[300/163] w-full">
      <Svg width="100%" height="100%" viewBox="0 0 300 163">
        <G fill="none" stroke={colors.onPrimary}>
          <Path d={WALLS_PATH} strokeWidth={4} />
          <Path d={DETAILS_PATH} strokeWidth={1.2} />
        </G>
        {hasLabels &&
          ROOM_LABELS.map(({ name, x, y }) => (
            <SvgText
              key={name}
              x={x}
              y={y}
              fill={colors.onPrimary}
              fontFamily={FONT_FAMILIES.semibold}
              fontSize={11}
              textAnchor="middle"
            >
              {name}
            </SvgText>
          ))}
      </Svg>
    </View>
  );
}
