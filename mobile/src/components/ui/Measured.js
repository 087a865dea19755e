import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** A view that reports its size: before its first paint on a phone, and on each change. */
export function Measured({ onSize, ...props }) {
  const ref = useRef(null);
  function report({ width, height }) {
    // In a browser, a covered screen has no size.
    if (width > 0) onSize({ width, height });
  }
  const measure = useEffectEvent(() =>
    ref.current.measure((_x, _y, width, height) => report({ width, height })),
  );
  useLayoutEffect(() => void measure(), []);
  return <View ref={ref} onLayout={({ nativeEvent }) => report(nativeEvent.layout)} {...props} />;
}
