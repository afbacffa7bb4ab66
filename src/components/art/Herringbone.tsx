import type { ReactNode } from 'react';
import Svg, { G, Rect } from 'react-native-svg';

import { OAK_COLORS } from '@/theme/tokens';

const PLANK_WIDTH = 11;
const PLANK_LENGTH = PLANK_WIDTH * 4;
const COLUMN_COUNT = 4;
const ROW_COUNT = 12;

/** Pairs of perpendicular planks. Rotating them by 45° stands the columns upright. */
const PLANKS = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => {
  const column = index % COLUMN_COUNT;
  const row = Math.floor(index / COLUMN_COUNT) - 3;
  const x = row * PLANK_WIDTH + column * PLANK_LENGTH;
  const y = row * PLANK_WIDTH - column * PLANK_LENGTH;
  return [
    { x, y, width: PLANK_LENGTH, height: PLANK_WIDTH },
    { x, y: y + PLANK_WIDTH, width: PLANK_WIDTH, height: PLANK_LENGTH },
  ];
}).flat();

/** An oak floor that fills its parent. */
export function Herringbone(): ReactNode {
  const { planks, joint } = OAK_COLORS;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 150 108" preserveAspectRatio="xMidYMid slice">
      <G transform="rotate(45)" stroke={joint} strokeWidth={0.5}>
        {PLANKS.map((plank, index) => (
          <Rect
            key={index}
            {...plank}
            // A quadratic sequence, so that the shades form no visible stripes.
            fill={planks[((index * index + index * 3) % 11) % planks.length]}
          />
        ))}
      </G>
    </Svg>
  );
}
