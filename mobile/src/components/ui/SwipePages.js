import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { Measured } from './Measured';

// Out of the flow, so that a page takes the height that it needs and not the carousel's.
const OWN_HEIGHT = { position: 'absolute', top: 0, left: 0, right: 0 };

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

  const keepHeight = (page, height) =>
    setHeights((known) => (known[page] === height ? known : { ...known, [page]: height }));

  return (
    <Carousel
      ref={carousel}
      data={pages}
      defaultIndex={index}
      loop={false}
      renderWindowSize={3}
      style={{ width, maxWidth: '100%', height: heights[index] ?? firstHeight }}
      onConfigurePanGesture={leaveVerticalDrags}
      onSnapToItem={onIndexChange}
      renderItem={({ item: page }) => (
        <View aria-hidden={page !== index} style={{ flex: 1 }}>
          <Measured style={OWN_HEIGHT} onSize={({ height }) => keepHeight(page, height)}>
            {renderPage(page, { inert: page !== index })}
          </Measured>
        </View>
      )}
    />
  );
}
