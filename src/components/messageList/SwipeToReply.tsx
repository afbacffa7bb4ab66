import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconTile } from '@/components/ui/IconTile';

const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 72;
// The gesture starts only on a clearly horizontal drag, so that it never competes with scrolling.
const ACTIVATION_OFFSET = 20;
const VERTICAL_TOLERANCE = 12;
// Reserved for the iOS back swipe.
const SCREEN_EDGE_WIDTH = 32;

interface SwipeToReplyProps {
  /** Undefined when the message cannot be replied to. */
  onReply: (() => void) | undefined;
  children: ReactNode;
}

export function SwipeToReply({ onReply, children }: SwipeToReplyProps): ReactNode {
  const distance = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() }] }));
  const pan = Gesture.Pan()
    .enabled(onReply !== undefined)
    .hitSlop({ left: -SCREEN_EDGE_WIDTH })
    .activeOffsetX(ACTIVATION_OFFSET)
    .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE])
    .onUpdate(({ translationX }) => distance.set(clamp(translationX, 0, MAX_DISTANCE)))
    .onEnd(({ translationX }, isCompleted) => {
      if (onReply && isCompleted && translationX >= REPLY_DISTANCE) scheduleOnRN(onReply);
      distance.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={animatedStyle}>
        <View className="absolute inset-y-0 -left-11 justify-center">
          <IconTile icon="arrow-undo" tone="info" size={32} shape="circle" />
        </View>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
