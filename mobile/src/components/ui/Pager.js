import { useEffect, useState } from 'react';
import { View } from 'react-native';

let loadedCarousel = null;

/** The carousel brings the animation engine, which the first paint should not wait for. */
function useCarousel() {
  const [carousel, setCarousel] = useState(loadedCarousel);
  useEffect(() => {
    if (carousel) return undefined;
    const timer = setTimeout(async () => {
      // Without it, as when offline, the pages still turn by their buttons.
      loadedCarousel = await import('./SwipePages').catch(() => null);
      setCarousel(loadedCarousel);
    }, 400);
    return () => clearTimeout(timer);
  }, [carousel]);
  return carousel?.SwipePages;
}

/** Shows page `index` of `count`, and lets the parent swipe to its neighbours. */
export function Pager({ count, index, onIndexChange, renderPage }) {
  const SwipePages = useCarousel();
  const [size, setSize] = useState(null);
  const measure = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };
  return (
    <View onLayout={measure}>
      {SwipePages && size ? (
        <SwipePages
          {...{ count, index, onIndexChange, renderPage }}
          width={size.width}
          firstHeight={size.height}
        />
      ) : (
        renderPage(index)
      )}
    </View>
  );
}
