import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { Pressable, Text, View } from 'react-native';
import { announce } from '@/utils/focus';
import { cn } from '@/utils/theme';

/** Screens describe themselves in ARIA. React Native lacks some of it, and says "selected" for the current item. */
function forPhones(props) {
  const {
    'aria-current': current,
    'aria-invalid': _invalid,
    'aria-describedby': _line,
    inert: _inert,
    ...known
  } = props;
  return current ? { ...known, 'aria-selected': true } : known;
}

export const ViewPrimitive = ({ className, ...props }) => (
  <View style={cn(className)} {...forPhones(props)} />
);

/** Text that is read out when it changes. React Native's Text has no live region. */
function LiveText(props) {
  const text = [props.children].flat().join('');
  const lastText = useRef(text);
  useEffect(() => {
    if (text !== lastText.current) announce(text);
    lastText.current = text;
  }, [text]);
  return <Text {...props} />;
}

export function TextPrimitive({ className, heading, 'aria-live': live, ...props }) {
  const Tag = live ? LiveText : Text;
  return <Tag style={cn(className)} role={heading ? 'heading' : undefined} {...forPhones(props)} />;
}

export const PressablePrimitive = ({ className, onPress, disabled, ...props }) => (
  <Pressable
    style={({ pressed }) => cn(className, pressed && 'opacity-70')}
    onPress={() => onPress()}
    disabled={Boolean(disabled)}
    {...forPhones(props)}
  />
);

/** A square, decorative picture that ships with the app. */
export const Picture = ({ source, size, radius }) => (
  <View aria-hidden>
    <Image alt="" source={source} style={{ width: size, height: size, borderRadius: radius }} />
  </View>
);
