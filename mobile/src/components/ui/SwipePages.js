import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel } from 'react-native-reanimated-carousel';

// Up-and-down drags belong to the screen's own scrolling.
function leaveVerticalDrags(gesture) {
  gesture.activeOffsetX([-12, 12]);
  gesture.config.touchAction = 'pan-y';
}

export function SwipePages({ count, index, onIndexChange, renderPage, width, firstHeight }) {
  const carousel = useRef(null);
  const pages = useMemo(() => Array.from({ length: count }, (_, page) => page), [count]);
  const [heights, setHeights] = useState({});

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index) carousel.current?.scrollTo({ index, animated: false });
  }, [index]);

  const measure = (page) => (event) => {
    const { height } = event.nativeEvent.layout;
    if (height > 0) setHeights((known) => (known[page] === height ? known : { ...known, [page]: height }));
  };

  return (
    <GestureHandlerRootView style={{ width: '100%', overflow: 'hidden' }}>
      <Carousel
        key={width}
        ref={carousel}
        data={pages}
        defaultIndex={index}
        loop={false}
        renderWindowSize={3}
        style={{ width, height: heights[index] ?? firstHeight }}
        onConfigurePanGesture={leaveVerticalDrags}
        onSnapToItem={onIndexChange}
        renderItem={({ item: page }) => (
          <View aria-hidden={page !== index} onLayout={measure(page)}>
            {renderPage(page, { inert: page !== index })}
          </View>
        )}
      />
    </GestureHandlerRootView>
  );
}
