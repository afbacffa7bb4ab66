import type { ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const PULSE_STYLE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Pulses the placeholder shapes in `children` while content loads. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={!isMotionReduced && PULSE_STYLE}
    >
      {children}
    </Animated.View>
  );
}
