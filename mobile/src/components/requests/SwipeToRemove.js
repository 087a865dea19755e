import { useEffect, useRef, useState } from 'react';
import { Animated, PanResponder, Platform } from 'react-native';
import { Box, Icon } from '@/components/ui';

const STARTS_AT = 16;
const ASKS_AT = 80;
const FURTHEST = 120;
// In a browser a drag would otherwise select text or be taken for scrolling.
const DRAG_STYLE = Platform.select({ web: { userSelect: 'none', touchAction: 'pan-y' } });

/** A swipe to the left calls `onSwipe`, and the row springs back: it only ever asks. */
export function SwipeToRemove({ onSwipe, children }) {
  const handler = useRef(onSwipe);
  useEffect(() => {
    handler.current = onSwipe;
  });

  const [{ offset, panHandlers }] = useState(() => {
    const value = new Animated.Value(0);
    const springBack = () =>
      Animated.timing(value, { toValue: 0, duration: 150, useNativeDriver: Platform.OS !== 'web' }).start();
    const responder = PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Boolean(handler.current) && -dx > Math.max(STARTS_AT, 2 * Math.abs(dy)),
      onPanResponderMove: (_event, { dx }) => value.setValue(Math.max(-FURTHEST, Math.min(dx, 0))),
      onPanResponderRelease(_event, { dx }) {
        springBack();
        if (-dx > ASKS_AT) handler.current?.();
      },
      onPanResponderTerminate: springBack,
    });
    return { offset: value, panHandlers: responder.panHandlers };
  });

  return (
    <Box className="relative overflow-hidden rounded-2xl">
      <Box className="absolute bottom-1 right-1 top-1 w-32 items-center justify-center rounded-2xl bg-red-700">
        <Icon name="trash-outline" size={26} ink="white" />
      </Box>
      <Animated.View style={[DRAG_STYLE, { transform: [{ translateX: offset }] }]} {...panHandlers}>
        {children}
      </Animated.View>
    </Box>
  );
}
