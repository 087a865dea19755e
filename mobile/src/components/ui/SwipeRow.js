import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Box } from './Box';
import { Icon } from './Icon';

const STARTS_AT = 16;
const ASKS_AT = 80;
const FURTHEST = 120;

export function SwipeRow({ onSwipe, children }) {
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = Gesture.Pan()
    .enabled(Boolean(onSwipe))
    .activeOffsetX(-STARTS_AT)
    // Leave up-and-down drags to the list, so that it still scrolls.
    .failOffsetY([-STARTS_AT, STARTS_AT])
    .onUpdate(({ translationX }) => offset.set(Math.max(-FURTHEST, Math.min(translationX, 0))))
    .onEnd(({ translationX }, released) => {
      if (released && -translationX > ASKS_AT) scheduleOnRN(onSwipe);
    })
    .onFinalize(() => offset.set(withTiming(0, { duration: 150 })));

  return (
    <Box className="relative overflow-hidden rounded-2xl">
      <Box className="absolute bottom-1 right-1 top-1 w-32 items-center justify-center rounded-2xl bg-red-700">
        <Icon name="trash-outline" size={26} ink="white" />
      </Box>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={slide}>{children}</Animated.View>
      </GestureDetector>
    </Box>
  );
}
