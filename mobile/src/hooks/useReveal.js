import { createContext, useContext, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { moveFocus, scrollIntoView } from '@/utils/focus';

export const ScrollContext = createContext({ current: null });

/** Scrolls a part of a screen into view: on each new `focusRequest`, and as the keyboard or an error opens on it. */
export function useReveal(ref, { focusRef = ref, focusRequest, typing, invalid }) {
  const scrollRef = useContext(ScrollContext);

  useEffect(() => {
    if (!focusRequest) return undefined;
    // Wait a frame, so that a field that was hidden has been laid out.
    const frame = requestAnimationFrame(() => {
      moveFocus(focusRef?.current);
      scrollIntoView(scrollRef.current, ref.current);
    });
    return () => cancelAnimationFrame(frame);
  }, [focusRequest, focusRef, ref, scrollRef]);

  useEffect(() => {
    if (!typing) return undefined;
    const reveal = () => scrollIntoView(scrollRef.current, ref.current);
    if (Keyboard.isVisible() || invalid) reveal();
    const subscription = Keyboard.addListener('keyboardDidShow', reveal);
    return () => subscription.remove();
  }, [typing, invalid, ref, scrollRef]);
}
