import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

// Longer than the gap in a double tap, and shorter than it takes to read a button.
const GUARD_DURATION_MS = 400;

/** Covers a control that has just appeared, so that it does not get the second tap of a double tap. */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isActive && (
      <View
        className="absolute inset-0"
        collapsable={false}
        onStartShouldSetResponder={() => true}
      />
    )
  );
}
