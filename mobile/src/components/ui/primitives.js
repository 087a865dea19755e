import { Image } from 'expo-image';
import { Pressable, Text, View } from 'react-native';
import { cn } from '@/utils/theme';

export const ViewPrimitive = ({ className, ...props }) => <View style={cn(className)} {...props} />;

export const TextPrimitive = ({ className, heading, ...props }) => (
  <Text style={cn(className)} {...(heading && { role: 'heading', 'aria-level': heading })} {...props} />
);

export const PressablePrimitive = ({ className, onPress, ...props }) => (
  <Pressable
    style={({ pressed }) => cn(className, pressed && 'opacity-70')}
    onPress={() => onPress()}
    {...props}
  />
);

/** A square, decorative picture that ships with the app. */
export const Picture = ({ source, size, radius }) => (
  <View aria-hidden>
    <Image alt="" source={source} style={{ width: size, height: size, borderRadius: radius }} />
  </View>
);
