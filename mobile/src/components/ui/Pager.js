import { useState } from 'react';
import { Dimensions, Platform } from 'react-native';
import { Measured } from './Measured';
import { useGestures } from './useGestures';

// A phone corrects this guess before it paints. A browser measures later, so it starts with the plain page.
const firstSize = () => (Platform.OS === 'web' ? null : { width: Dimensions.get('window').width, height: 0 });

/** Shows page `index` of `count`, and lets the parent swipe to its neighbours. */
export function Pager(props) {
  const gestures = useGestures();
  const [size, setSize] = useState(firstSize);
  return (
    <Measured onSize={setSize}>
      {gestures && size ? (
        <gestures.SwipePages {...props} width={size.width} firstHeight={size.height} />
      ) : (
        props.renderPage(props.index)
      )}
    </Measured>
  );
}
